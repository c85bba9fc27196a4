import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasHazardOn } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import type { HillId } from '@/core/hills/hill';
import { nearestFirst } from '@/core/picks/picks';
import { bandOf } from '@/core/score/rules/bands';
import { useCoverage } from '@/hooks/use-coverage';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/shared/ui/appearance';
import { useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { HillMap } from './map/hill-map';
import type { MapPin } from './map/types';
import { PickRow } from './pick-row';
import type { Picks } from './use-picks';

const NEAREST_IN_FRAME = 20;

export function PickMap({ picks }: { picks: Picks }): ReactElement {
  const { candidates, hills, dates, nearTo } = picks;
  const { ink: borderColor, paper: backgroundColor } = useTheme();
  const layout = useHillRowLayout(dates.length);
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  const { countsSinceMs } = useCoverage(candidates, dates);
  const pins = useMemo(
    () =>
      hills.map((hill): MapPin => {
        const forecast = forecasts[hill.id];
        // A pin cannot give its own age, as a row does, so an old score leaves it grey.
        const score =
          forecast && forecast.fetchedAtMs >= countsSinceMs ? scoreFor(forecast, dates) : null;
        const hazard = !!forecast && dates.some((date) => hasHazardOn(forecast, date));
        return { hill, band: score === null ? 'none' : bandOf(score), hazard };
      }),
    [hills, forecasts, dates, countsSinceMs],
  );

  const inFrame = useMemo(
    () => (nearTo ? nearestFirst(candidates, nearTo).slice(0, NEAREST_IN_FRAME) : candidates),
    [candidates, nearTo],
  );

  const [selectedId, setSelectedId] = useState<HillId | null>(null);
  const selected = hills.find(({ id }) => id === selectedId);
  const [visibleIds, setVisibleIds] = useState<HillId[]>([]);
  useWantForecasts('visible', visibleIds);
  useWantForecasts('open', selected ? [selected.id] : []);

  return (
    <View style={styles.area}>
      <HillMap
        pins={pins}
        fitTo={inFrame}
        selectedId={selected?.id ?? null}
        cardHeight={layout.height}
        onSelect={setSelectedId}
        onVisibleHills={setVisibleIds}
      />
      {selected && (
        <View testID="map-card" style={[styles.card, { borderColor, backgroundColor }]}>
          <PickRow hill={selected} {...{ dates, layout, nearTo }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1 },
});
