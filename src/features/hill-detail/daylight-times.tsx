import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Daylight } from '@/core/calendar/daylight';
import { ukTimeAt } from '@/core/calendar/uk-clock';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

export function DaylightTimes({ sunriseMs, sunsetMs, duskMs }: Daylight): ReactElement {
  const times = {
    Sunrise: ukTimeAt(sunriseMs),
    Sunset: ukTimeAt(sunsetMs),
    // In a Shetland June, civil twilight lasts all night.
    'Twilight ends': duskMs === null ? 'Light all night' : ukTimeAt(duskMs),
  };
  return (
    <View style={styles.times}>
      {Object.entries(times).map(([name, time]) => (
        <View key={name} accessible style={styles.time}>
          <Text variant="small" tone="muted">
            {name}
          </Text>
          <Text variant="lead">{time}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  time: { flexGrow: 1 },
});
