import type { LinkKind } from './store/activity';

/** The words on a link's button, and over the sheet that it opens. */
export const LINK_NAMES: Record<LinkKind, string> = {
  route_guide: 'Route guide',
  hill_bagging_page: 'Hill Bagging page',
  walklakes_page: 'WalkLakes page',
  map_route: 'Map route',
  mountain_forecast: 'Mountain forecast',
  avalanche: 'Avalanche forecast',
  directions: 'Directions to parking',
  credit: 'Data source',
};
