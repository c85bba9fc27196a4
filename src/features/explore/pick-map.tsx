import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Hill, HillId } from '@/core/hills/hill';
import type { Checking } from '@/core/picks/checking-words';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { useTheme } from '@/shared/ui/appearance';
import { useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { InViewFooter } from './in-view-footer';
import { HillMap } from './map/hill-map';
import { PickRow } from './pick-row';
import type { Picks } from './use-picks';
import { usePins } from './use-pins';

const NEAREST_IN_FRAME = 20;

interface Props {
  picks: Picks;
  checking: Checking;
}

export function PickMap({ picks, checking }: Props): ReactElement {
  const { candidates, hills, basis, dates, nearTo } = picks;
  const { ink: borderColor, paper: backgroundColor } = useTheme();
  const layout = useHillRowLayout(dates.length);
  const pins = usePins(hills, basis);

  const [inView, setInView] = useState<readonly Hill[]>([]);
  const [selectedId, setSelectedId] = useState<HillId | null>(null);
  const selected = hills.find(({ id }) => id === selectedId);
  useWantForecasts('open', selected ? [selected.id] : []);

  return (
    <>
      <View style={styles.area}>
        <HillMap
          pins={pins}
          fitTo={nearTo ? candidates.slice(0, NEAREST_IN_FRAME) : candidates}
          selectedId={selected?.id ?? null}
          cardHeight={layout.height}
          onSelect={setSelectedId}
          onVisibleHills={setInView}
        />
        {selected && (
          <ScrollView testID="map-card" style={[styles.card, { borderColor, backgroundColor }]}>
            <PickRow hill={selected} dates={dates} layout={layout} nearTo={nearTo} />
          </ScrollView>
        )}
      </View>
      <InViewFooter picks={picks} checking={checking} inView={inView} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    // In large text a row is taller than a small phone's map, which must stay there to be tapped.
    maxHeight: '55%',
    // With no GPU, Chromium blanks the map's top edge to match an opaque card at its foot.
    opacity: 0.999,
  },
});
