import type { ReactElement } from 'react';
import { AREAS } from '@/core/hills/areas';
import { COUNTRIES } from '@/core/hills/catalogue-format';
import { BAND_NAMES, BANDS } from '@/core/score/rules/bands';
import { ChoiceRow } from '@/shared/ui/menu-row';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';

interface Props<Value> {
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function AreaSheet({ chosen, onChoose, onClose }: Props<string | null>): ReactElement {
  const row = (label: string, area: string | null): ReactElement => (
    <ChoiceRow
      key={label}
      role="radio"
      label={label}
      checked={area === chosen}
      onPress={() => onChoose(area)}
    />
  );
  return (
    <Sheet title="Area" onClose={onClose}>
      {row('All areas', null)}
      {COUNTRIES.map((country) => (
        <Section key={country} title={country}>
          {AREAS.filter((area) => area.country === country).map(({ name }) => row(name, name))}
        </Section>
      ))}
    </Sheet>
  );
}

export function MinScoreSheet({ chosen, onChoose, onClose }: Props<number>): ReactElement {
  return (
    <Sheet title="Minimum score" onClose={onClose}>
      {[...BANDS].reverse().map(({ band, from }) => (
        <ChoiceRow
          key={band}
          role="radio"
          label={from === 0 ? 'Any score' : `${from} or more (${BAND_NAMES[band]})`}
          checked={from === chosen}
          onPress={() => onChoose(from)}
        />
      ))}
    </Sheet>
  );
}
