import { type ReactElement, useState } from 'react';
import { exportLog, isEmpty, LOG_BOUNDS, type UsageLog } from '@/core/telemetry/usage-log';
import { exportJson } from '@/shared/platform/export-json';
import { telemetry } from '@/shared/telemetry/telemetry';
import { Button } from '@/shared/ui/button';
import { LinkRow } from '@/shared/ui/menu-row';
import { Notice } from '@/shared/ui/notice';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { ConfirmedButton } from './confirmed-button';
import { LogSheet } from './log-sheet';
import { logSummary } from './wording';

export function LogSection({ log, installId }: { log: UsageLog; installId: string }): ReactElement {
  const [isReading, setReading] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const onExport = (): Promise<void> =>
    exportJson('hill-weather-usage.json', exportLog(installId, log)).then(
      () => setProblem(null),
      () => setProblem("Couldn't export the log. Try again."),
    );
  const onErase = async (): Promise<void> =>
    setProblem((await telemetry.erase()) ? null : "Couldn't erase the saved log. Try again.");

  return (
    <Section title="The log">
      {isEmpty(log) ? (
        <Text>The log is empty.</Text>
      ) : (
        <LinkRow label="Read the log" detail={logSummary(log)} onPress={() => setReading(true)} />
      )}
      <Text variant="small" tone="muted">
        {`It keeps at most ${LOG_BOUNDS.events} events and ${LOG_BOUNDS.crashes} crashes, for ${LOG_BOUNDS.days} days. Times are rounded down to the hour.`}
      </Text>
      <Button label="Export as JSON" onPress={onExport} />
      <ConfirmedButton
        label="Erase the log"
        consequence="Every event and crash in the log is deleted. Your favourites and status stay."
        confirmLabel="Erase"
        onConfirm={onErase}
      />
      {problem !== null && <Notice announce kind="danger" text={problem} />}
      {isReading && <LogSheet log={log} onClose={() => setReading(false)} />}
    </Section>
  );
}
