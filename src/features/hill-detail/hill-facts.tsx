import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { HillBadges } from '@/shared/ui/badges';
import { HillPlace } from '@/shared/ui/hill-place';
import { Notice } from '@/shared/ui/notice';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

/** What holds whatever the weather. */
export function HillFacts({ hill }: { hill: Hill }): ReactElement {
  return (
    <View style={styles.facts}>
      <HillPlace hill={hill} inRow={false} />
      {hill.otherNames.length > 0 && (
        <Text variant="small" tone="muted">{`Also ${hill.otherNames.join(', ')}`}</Text>
      )}
      <View style={styles.badges}>
        <HillBadges hill={hill} />
      </View>
      {hill.terrainWarning !== undefined && (
        <View testID="terrain-warning" style={styles.warning}>
          <Notice
            kind="terrain"
            title={hill.technical ? 'Technical terrain' : 'Access'}
            text={hill.terrainWarning}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  warning: { marginTop: space.sm },
});
