import type { ReactElement } from 'react';
import { CODE_LIFETIME_DAYS } from '@/core/sync/contract';
import { EVENTS } from '@/core/telemetry/events';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useUsageLog } from '@/hooks/use-telemetry';
import { randomUuid } from '@/shared/platform/random-uuid';
import {
  crashReportsChosen,
  installIdAssigned,
  usageDataChosen,
} from '@/shared/store/settings-slice';
import { ChoiceRow } from '@/shared/ui/menu-row';
import { Notice } from '@/shared/ui/notice';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { ConfirmedButton } from './confirmed-button';
import { Entry } from './entry';
import { LogSection } from './log-section';
import { crashCount, eventTitle } from './wording';

function Choices(): ReactElement {
  const dispatch = useAppDispatch();
  const { usageData, crashReports } = useAppSelector((state) => state.settings);
  return (
    <Section title="Your choices">
      <ChoiceRow
        role="switch"
        label="Usage data"
        detail="Which parts of the app get used. Turning it off erases those events."
        checked={usageData}
        onPress={() => dispatch(usageDataChosen(!usageData))}
      />
      <ChoiceRow
        role="switch"
        label="Crash reports"
        detail="Where in its code the app failed. Turning it off erases those reports."
        checked={crashReports}
        onPress={() => dispatch(crashReportsChosen(!crashReports))}
      />
    </Section>
  );
}

function Identifier({ installId }: { installId: string }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Section title="Identifier">
      <Text selectable variant="control" testID="install-id">
        {installId}
      </Text>
      <Text variant="small" tone="muted">
        A random number that labels the log. It is not made from anything about you or your phone,
        and the app never sends it.
      </Text>
      <ConfirmedButton
        label="Reset the identifier"
        consequence="You get a new identifier and the log is erased. Your favourites and status stay."
        confirmLabel="Reset"
        onConfirm={() => dispatch(installIdAssigned(randomUuid()))}
      />
    </Section>
  );
}

function NetworkUses(): ReactElement {
  return (
    <Section title="What does use the network">
      <Entry
        title="Forecasts"
        text="Open-Meteo sees your internet address and which summits are asked about. Hills that you open or star go first, so it could tell which they are. With Near me the nearest hills go first, which shows roughly where you are. Your position itself is never sent."
      />
      <Entry
        title="Map tiles"
        text="Where the map is Mapbox's, Mapbox sees which area you look at and counts its users with an identifier of its own. Its other tracking is off."
      />
      <Entry
        title="Sync codes"
        text={`Making a code puts your favourites and status on our server, which erases them after the code is used, or after ${CODE_LIFETIME_DAYS} days.`}
      />
      <Entry
        title="Links"
        text="A route guide, map or directions link opens someone else's site."
      />
    </Section>
  );
}

export function UsageDataScreen(): ReactElement {
  const installId = useAppSelector((state) => state.settings.installId);
  const log = useUsageLog();
  const countOf = (name: string): number =>
    log.events.filter(({ event }) => event.name === name).length;

  return (
    <Screen back title="Usage data">
      <ScrollingBody>
        <Notice
          title="The log stays on this phone"
          text="The app never sends it anywhere. It never holds your position, your hills, your searches or your sync codes."
        />
        {installId === null ? (
          <Text>
            {"Your saved choices haven't been read yet. Nothing is logged until they are."}
          </Text>
        ) : (
          <>
            <Choices />
            <LogSection log={log} installId={installId} />
            <Identifier installId={installId} />
          </>
        )}
        <NetworkUses />
        <Section title="What can be recorded">
          {Object.entries(EVENTS).map(([name, { purpose }]) => (
            <Entry
              key={name}
              title={eventTitle(name)}
              aside={`${countOf(name)} in the log`}
              text={purpose}
            />
          ))}
          <Entry
            title="Crash"
            aside={`${crashCount(log)} in the log`}
            text="The kind of error, the lines of code that led to it and the app's version. Never its message."
          />
        </Section>
      </ScrollingBody>
    </Screen>
  );
}
