import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { directionsUrl, mapRouteUrl, mountainForecastUrl, routeGuideUrl } from '@/core/hills/links';
import { useOpenLink } from '@/hooks/use-links';
import { LINK_NAMES } from '@/shared/link-names';
import { Button } from '@/shared/ui/button';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';

export function HillLinks({ hill }: { hill: Hill }): ReactElement {
  const openLink = useOpenLink();
  const mapsApp = Platform.OS === 'ios' ? 'apple' : 'google';
  const links = [
    { kind: 'route_guide', icon: 'route', url: routeGuideUrl(hill) },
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
          {`Parking: ${hill.parking.name ?? 'an unnamed car park'}, from OpenStreetMap. A route guide may start elsewhere.`}
        </Text>
      )}
    </Section>
  );
}
