import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { TERRAIN_KINDS } from '@/core/hills/terrain';
import { HillBadges } from '@/shared/ui/badges';
import { HillPlace } from '@/shared/ui/hill-place';
import { Notice } from '@/shared/ui/notice';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

/** "Grid ref NN 166 712". A square of the Irish Grid has one letter. */
const gridReference = ({ gridRef }: Hill): string =>
  gridRef.replace(/^(\D+)(\d{3})/, (_, square: string, easting: string) =>
    [square.length === 1 ? 'Irish Grid' : 'Grid ref', square, easting, ''].join(' '),
  );

/** What holds whatever the weather. */
export function HillFacts({ hill }: { hill: Hill }): ReactElement {
  return (
    <Box style={styles.facts}>
      <HillPlace hill={hill} inRow={false} />
      <Text variant="small" tone="muted">
        {gridReference(hill)}
        {hill.otherNames.length > 0 && ` · Also ${hill.otherNames.join(', ')}`}
      </Text>
      <Box style={styles.badges}>
        <HillBadges hill={hill} />
      </Box>
      {hill.terrainWarning !== undefined && (
        <Box testID="terrain-warning" style={styles.warning}>
          <Notice
            kind="terrain"
            title={TERRAIN_KINDS[hill.terrainWarning.kind].title}
            text={hill.terrainWarning.text}
          />
        </Box>
      )}
    </Box>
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
