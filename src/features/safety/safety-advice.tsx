import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

const ADVICE = [
  {
    icon: 'forecast',
    title: 'Mountain weather changes fast',
    text: 'A forecast does not replace your own judgement. Check conditions before you go and on the hill.',
  },
  {
    icon: 'compass',
    title: 'Carry a map and compass',
    text: 'Know how to use them, and be ready to turn back.',
  },
  {
    icon: 'hazard',
    title: 'A high score is not a safe day',
    text: 'Read the hazards beside it. No thunder badge does not mean no lightning. Scores know nothing of avalanches, and a hill with no terrain warning may still be hard.',
  },
] as const;

export function SafetyAdvice(): ReactElement {
  return (
    <>
      {ADVICE.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          <Icon name={icon} tone="contour" size={26} />
          <View style={styles.words}>
            <Text variant="lead">{title}</Text>
            <Text>{text}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
