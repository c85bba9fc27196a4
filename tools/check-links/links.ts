import { avalancheForecastFor } from '@/core/hills/avalanche-areas';
import { HILLS } from '@/core/hills/catalogue';
import { directionsUrl, guideLink, mapRouteUrl, mountainForecastUrl } from '@/core/hills/links';
import { CREDITS } from '@/features/settings/credits';

export interface OutsideLink {
  url: string;
  /** Where in the app it is: a hill's name, or a credit's. */
  from: string;
}

/** Every page that the app can open, once each. */
export function outsideLinks(): OutsideLink[] {
  const ofHills = HILLS.flatMap((hill) =>
    [
      guideLink(hill).url,
      mapRouteUrl(hill),
      mountainForecastUrl(hill),
      avalancheForecastFor(hill)?.url,
      directionsUrl(hill, 'apple'),
      directionsUrl(hill, 'google'),
    ].flatMap((url) => (url ? [{ url, from: `${hill.name}, hill ${hill.id}` }] : [])),
  );
  const ofCredits = CREDITS.flatMap(({ title, links }) =>
    Object.values(links).map((url) => ({ url, from: `the credit for ${title}` })),
  );
  const byUrl = new Map<string, OutsideLink>();
  for (const link of [...ofCredits, ...ofHills]) {
    // A site never sees what follows the #.
    const url = link.url.replace(/#.*/, '');
    if (!byUrl.has(url)) byUrl.set(url, { ...link, url });
  }
  return [...byUrl.values()];
}
