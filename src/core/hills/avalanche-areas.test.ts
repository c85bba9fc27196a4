import { expect, test } from 'vitest';
import { avalancheForecastFor } from './avalanche-areas';
import { HILLS } from './catalogue';

const urlFor = (name: string) =>
  avalancheForecastFor(HILLS.find((hill) => hill.name.startsWith(name)))?.url;

test.each([
  ['Cairn Gorm', 'northern-cairngorms'],
  ['Lochnagar', 'southern-cairngorms'],
  ['The Cairnwell', 'southern-cairngorms'],
  ['Ben Nevis', 'lochaber'],
  ['Na Gruagaichean', 'lochaber'],
  ['Buachaille Etive Mor', 'glencoe'],
  ['Creag Meagaidh', 'creag-meagaidh'],
  ['Liathach', 'torridon'],
])('%s has the forecast for %s', (name, path) => {
  expect(urlFor(name)).toBe(`https://www.sais.gov.uk/${path}/`);
});

test.each(['Ben Cruachan', 'Mount Keen', 'Ben Lawers', 'Helvellyn'])(
  "%s is outside the areas, and is not given another snowpack's forecast",
  (name) => expect(urlFor(name)).toBeUndefined(),
);
