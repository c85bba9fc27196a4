import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AREAS } from '@/core/hills/areas';
import { COUNTRIES } from '@/core/hills/catalogue-format';
import { HEIGHT_FILTERS, type HeightFilter, MOUNTAIN_HEIGHT_M } from '@/core/picks/filters';
import { BAND_NAMES, BANDS } from '@/core/score/rules/bands';
import { formatMetres } from '@/core/units';
import { ChoiceRow } from '@/shared/ui/menu-row';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';
import { space, TOUCH_TARGET } from '@/shared/ui/theme';

export const HEIGHT_NAMES: Record<HeightFilter, string> = {
  any: 'Any height',
  over: `Over ${formatMetres(MOUNTAIN_HEIGHT_M)}`,
  under: `Under ${formatMetres(MOUNTAIN_HEIGHT_M)}`,
};

/** How much of the list above the chosen area is in view when the sheet opens. */
const LEAD_IN = 3 * TOUCH_TARGET;

interface Props<Value> {
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

function optionOf<Value>(
  { chosen, onChoose, onClose }: Props<Value>,
  value: Value,
  label: string,
): ReactElement {
  const choose = (): void => {
    onChoose(value);
    onClose();
  };
  return (
    <ChoiceRow key={label} role="radio" label={label} checked={value === chosen} onPress={choose} />
  );
}

export function AreaSheet(props: Props<string | null>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const chosenRow = useRef<View>(null);
  function showChosen(): void {
    if (!content.current) return;
    chosenRow.current?.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - LEAD_IN), animated: false }),
    );
  }
  return (
    <Sheet full title="Area" onClose={props.onClose}>
      <ScrollView ref={scroller} onContentSizeChange={showChosen}>
        <View ref={content} collapsable={false} style={styles.areas}>
          {optionOf(props, null, 'All areas')}
          {COUNTRIES.map((country) => (
            <Section key={country} title={country}>
              {AREAS.filter((area) => area.country === country).map(({ name }) =>
                name === props.chosen ? (
                  <View key={name} ref={chosenRow} collapsable={false}>
                    {optionOf(props, name, name)}
                  </View>
                ) : (
                  optionOf(props, name, name)
                ),
              )}
            </Section>
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

export function HeightSheet(props: Props<HeightFilter>): ReactElement {
  return (
    <Sheet title="Height" onClose={props.onClose}>
      {HEIGHT_FILTERS.map((height) => optionOf(props, height, HEIGHT_NAMES[height]))}
    </Sheet>
  );
}

export function MinScoreSheet(props: Props<number>): ReactElement {
  return (
    <Sheet title="Minimum score" onClose={props.onClose}>
      {[...BANDS]
        .reverse()
        .map(({ band, from }) =>
          optionOf(props, from, from === 0 ? 'Any score' : `${from} or more (${BAND_NAMES[band]})`),
        )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ areas: { padding: space.lg, gap: space.sm } });
