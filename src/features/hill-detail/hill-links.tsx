import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { distanceKm } from '@/core/hills/distance';
import type { CarPark, Hill } from '@/core/hills/hill';
import { directionsUrl, guideLink, mapRouteUrl, mountainForecastUrl } from '@/core/hills/links';
import { formatKm } from '@/core/units';
import { useOpenLink } from '@/hooks/use-links';
import { LINK_NAMES } from '@/shared/link-names';
import { Button } from '@/shared/ui/button';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';

function aboutParking(hill: Hill, carPark: CarPark): string {
  const name = carPark.name ?? 'an unnamed car park';
  const away = `${formatKm(distanceKm(hill, carPark))} from the summit in a straight line`;
  const caution = carPark.isMerelyNearest
    ? 'It is only the nearest one, and there may be no path from it.'
    : 'A route may start elsewhere.';
  return `Parking: ${name}, ${away}. ${caution} From OpenStreetMap.`;
}

export function HillLinks({ hill }: { hill: Hill }): ReactElement {
  const openLink = useOpenLink();
  const mapsApp = Platform.OS === 'ios' ? 'apple' : 'google';
  const guide = guideLink(hill);
  const links = [
    { ...guide, icon: guide.kind === 'route_guide' ? 'route' : 'info' },
    { kind: 'map_route', icon: 'map', url: mapRouteUrl(hill) },
    { kind: 'mountain_forecast', icon: 'forecast', url: mountainForecastUrl(hill) },
    { kind: 'directions', icon: 'car', url: directionsUrl(hill, mapsApp) },
  ] as const;
  return (
    <Section title="Plan the day">
      {links.map(
        ({ kind, icon, url }) =>
          url !== undefined && (
            <Button
              key={kind}
              icon={icon}
              label={LINK_NAMES[kind]}
              onPress={() => openLink(kind, url)}
            />
          ),
      )}
      {hill.parking && (
        <Text variant="small" tone="muted">
          {aboutParking(hill, hill.parking)}
        </Text>
      )}
    </Section>
  );
}
