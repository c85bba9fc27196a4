import { expect, test } from 'vitest';
import { HILLS } from '@/core/hills/catalogue';
import { readSource } from './files';
import { readCarParks, readNicknames, readRouteGuides, readTerrain } from './side-tables';

const hills = new Map(HILLS.map((hill) => [hill.id, hill]));

test.each([
  ['terrain.csv', readTerrain, (hill) => hill.terrainWarning],
  ['other-names.csv', readNicknames, (hill) => hill.nicknames[0] && hill.nicknames],
  ['route-guides.csv', readRouteGuides, (hill) => hill.routeGuideUrl],
  ['car-parks.csv', readCarParks, (hill) => hill.parking],
])('data/%s has been built into the catalogue', (file, read, builtOf) => {
  const built = Object.fromEntries(HILLS.map((hill) => [hill.id, builtOf(hill)]));
  expect(built).toEqual(read(readSource(`data/${file}`), hills));
});
