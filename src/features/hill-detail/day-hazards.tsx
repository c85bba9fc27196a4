import type { ReactElement } from 'react';
import { dayOn } from '@/core/forecast/hill-forecast';
import { avalancheForecastFor } from '@/core/hills/avalanche-areas';
import { hazardCards } from '@/core/score/words/hazard-cards';
import { unitsUnbroken } from '@/core/units';
import { useOpenLink } from '@/hooks/use-links';
import { useAppSelector } from '@/hooks/use-store';
import { LINK_NAMES } from '@/shared/link-names';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Box } from '@/shared/ui/plain/plain';
import { Section } from '@/shared/ui/section';
import { type ShownDay, titled } from './shown-day';
import { useHourNow } from './use-hour-now';

const NOTICE_KINDS = { serious: 'danger', caution: 'caution', underfoot: 'terrain' } as const;

/** A card that is over keeps its colour and advice, since the weather may be running late. */
const OVER = 'Should be over by now';

export function DayHazards(shown: ShownDay): ReactElement | null {
  const { hill, forecast, date } = shown;
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const hourNow = useHourNow(date);
  const openLink = useOpenLink();
  const day = forecast && dayOn(forecast, date);
  if (!day?.hazards.length) return null;
  const cards = hazardCards(day, windUnit);
  const avalanche = cards.some(({ isSnow }) => isSnow) && avalancheForecastFor(hill);
  return (
    <Section title={titled('Hazards', shown)}>
      {cards.map(({ family, level, lines, advice, overByHour }) => {
        const isOver = overByHour < Infinity && hourNow >= overByHour;
        return (
          <Box key={family} testID={`hazard-${family}`}>
            <Notice
              kind={NOTICE_KINDS[level]}
              title={unitsUnbroken((isOver ? [...lines, OVER] : lines).join('\n'))}
              text={advice}
            />
          </Box>
        );
      })}
      {avalanche && (
        <Button
          icon="mountain"
          label={`${LINK_NAMES.avalanche}: ${avalanche.area}`}
          onPress={() => openLink('avalanche', avalanche.url)}
        />
      )}
    </Section>
  );
}
