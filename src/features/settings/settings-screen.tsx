import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { STATUS_NAMES } from '@/core/entitlement/entitlement';
import { WIND_UNIT_NAMES, WIND_UNITS } from '@/core/units';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { windUnitChosen } from '@/shared/store/settings-slice';
import { ChoiceRow, LinkRow } from '@/shared/ui/menu-row';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const status = useAppSelector((state) => state.entitlement.status);
  return (
    <Screen title="Settings">
      <ScrollingBody>
        <Section title="Units">
          {WIND_UNITS.map((unit) => (
            <ChoiceRow
              key={unit}
              role="radio"
              label={`Wind in ${WIND_UNIT_NAMES[unit]}`}
              checked={unit === windUnit}
              onPress={() => dispatch(windUnitChosen(unit))}
            />
          ))}
          <Text variant="small" tone="muted">
            Temperatures are in °C, and times are UK times.
          </Text>
        </Section>
        <Section title="Status">
          <Text testID="status" variant="lead">
            {STATUS_NAMES[status]}
          </Text>
          <LinkRow
            label="Create sync code"
            detail="Take your status and favourites to a new phone"
            onPress={() => router.navigate('/sync/create')}
          />
          <LinkRow
            label="Enter sync code"
            detail="Bring them here from your old one"
            onPress={() => router.navigate('/sync/enter')}
          />
        </Section>
        <Section title="About">
          <LinkRow label="Safety notice" onPress={() => router.navigate('/safety')} />
          <LinkRow
            label="Usage data and crash reports"
            detail="See them, erase them or turn them off"
            onPress={() => router.navigate('/usage-data')}
          />
          <LinkRow
            label="Data sources"
            detail="Credits and licences"
            onPress={() => router.navigate('/credits')}
          />
        </Section>
      </ScrollingBody>
    </Screen>
  );
}
