import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { LoggedCrash, LoggedEvent, UsageLog } from '@/core/telemetry/usage-log';
import { counted } from '@/core/units';
import { Sheet } from '@/shared/ui/sheet';
import { space } from '@/shared/ui/theme';
import { Entry } from './entry';
import { CRASH_KIND_NAMES, eventTitle, eventValues, hourLabel } from './wording';

function LogEntry({ record }: { record: LoggedEvent | LoggedCrash }): ReactElement {
  const when = hourLabel(record.hour);
  if ('event' in record) {
    const { event, visit } = record;
    const aside = `Visit ${visit} · ${when}`;
    return <Entry title={eventTitle(event.name)} aside={aside} text={eventValues(event)} />;
  }
  const { errorClass, kind, count, appVersion, frames } = record;
  return (
    <Entry
      title={`Crash: ${errorClass}, ${CRASH_KIND_NAMES[kind]}`}
      aside={`${counted(count, 'time')} · ${when}`}
      text={[`Version ${appVersion}`, ...frames].join('\n')}
    />
  );
}

/** Crashes, then events, each newest first. */
export function LogSheet({ log, onClose }: { log: UsageLog; onClose(): void }): ReactElement {
  return (
    <Sheet full title="The log" onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={[...log.events, ...log.crashes].reverse()}
        renderItem={({ item }) => <LogEntry record={item} />}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg, gap: space.md } });
