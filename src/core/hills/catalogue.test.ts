import { expect, test } from 'vitest';
import { areaOf, AREAS, placeOf } from './areas';
import { CATALOGUE_VERSION, hillById, HILLS } from './catalogue';

const named = (name) => HILLS.find((hill) => hill.name === name);

test('holds the 2,177 UK hills of DoBIH v18.4', () => {
  expect(CATALOGUE_VERSION).toBe('18.4');
  expect(HILLS).toHaveLength(2177);
  expect(HILLS.every((hill) => hillById(hill.id) === hill)).toBe(true);
});

test.each([
  ['Munro', 282],
  ['Corbett', 222],
  ['Wainwright', 214],
  ['Nuttall', 442],
  ['Marilyn', 1616],
  ['Donald', 89],
  ['Fiona', 219],
])('has every %s', (list, count) => {
  expect(HILLS.filter((hill) => hill.classifications.includes(list))).toHaveLength(count);
});

test('gives a hill all its facts', () => {
  expect(hillById('278')).toMatchObject({
    name: 'Ben Nevis',
    heightM: expect.closeTo(1345, 0),
    lat: expect.closeTo(56.797, 2),
    lon: expect.closeTo(-5.004, 2),
    gridRef: 'NN166712',
    classifications: ['Munro', 'Marilyn'],
    area: 'Ben Nevis and the Mamores',
    technical: false,
    routeGuideUrl: expect.stringContaining('https://www.walkhighlands.co.uk/'),
  });
});

test.each(['0', '', 'constructor'])('has no hill %j', (id) => {
  expect(hillById(id)).toBeUndefined();
});

test.each([
  'Crib Goch',
  'Aonach Eagach - Meall Dearg',
  'Sgurr Dearg - Inaccessible Pinnacle',
  'Am Bodach',
  "Stob Coire a' Chairn",
  'Sgurr na Sgine',
  'Catstye Cam',
  "Stuc a' Chroin",
  'Ben Cruachan',
  'Belig',
  'Pen yr Helgi Du',
])('%s is technical', (name) => expect(named(name).technical).toBe(true));

test('so is Beinn Fhada on Mull, but not its namesake in Kintail', () => {
  expect([hillById('1308').technical, hillById('823').technical]).toEqual([true, false]);
});

test.each([
  ['Ben Nevis', 'mist-or-snow', /cornices.*Five Finger Gully/],
  ['Scafell Pike', 'mist-or-snow', /Piers Gill/],
  ['Cairn Gorm', 'mist-or-snow', /plateau/],
  ['Ben Macdui', 'mist-or-snow', /plateau/],
  ['Braeriach', 'mist-or-snow', /cornices/],
  ['Lochnagar - Cac Carn Beag', 'mist-or-snow', /cornices/],
  ['Creag Meagaidh', 'mist-or-snow', /cornices/],
  ['Aonach Beag', 'mist-or-snow', /cornices/],
  ['Snowdon - Yr Wyddfa', 'mist-or-snow', /snow or ice/],
  ["A' Mhaighdean", 'river', /Fisherfield/],
  ['Ben Lui', 'river', /River Lochy/],
  ['Helvellyn', 'some-routes', /Striding Edge and Swirral Edge/],
])('%s has a %s warning, and is not hidden as technical', (name, kind, text) => {
  expect(named(name)).toMatchObject({
    technical: false,
    terrainWarning: { kind, text: expect.stringMatching(text) },
  });
});

test('hills that share a route with a scramble on it are all warned', () => {
  const scrambles = HILLS.filter(
    ({ technical, terrainWarning }) => technical || terrainWarning?.kind === 'some-routes',
  );
  const routes = new Set(scrambles.flatMap(({ routeGuideUrl }) => routeGuideUrl ?? []));
  const unwarned = HILLS.filter((hill) => routes.has(hill.routeGuideUrl) && !hill.terrainWarning);
  expect(unwarned.map(({ name }) => name)).toEqual([]);
});

test('1,070 hills have a car park, some in Wales, and 123 of those are only the nearest', () => {
  const parked = HILLS.filter(({ parking }) => parking);
  expect(parked).toHaveLength(1070);
  expect(parked.some((hill) => areaOf(hill).country === 'Wales')).toBe(true);
  expect(parked.filter(({ parking }) => parking.isMerelyNearest)).toHaveLength(123);
});

test('no two hills would have the same row', () => {
  const rows = HILLS.map((hill) => `${hill.name} ${Math.round(hill.heightM)} ${placeOf(hill)}`);
  expect(new Set(rows).size).toBe(HILLS.length);
  expect([placeOf(hillById('936')), placeOf(hillById('895'))]).toEqual([
    '2 km E of Sgurr na Lapaich · Glen Carron and Strathfarrar',
    "2 km NE of Sgurr a' Choire Ghlais · Glen Carron and Strathfarrar",
  ]);
  expect(placeOf(named('Ben Nevis'))).toBe('Ben Nevis and the Mamores');
});

test('every technical hill has a warning, and a firing range warns without being technical', () => {
  expect(HILLS.filter((hill) => hill.technical && !hill.terrainWarning)).toEqual([]);
  expect(named('Mickle Fell')).toMatchObject({
    technical: false,
    terrainWarning: { kind: 'access' },
  });
});

test('has Northern Ireland, with Cuilcagh on the border, but not its neighbours', () => {
  expect(named('Slieve Donard').area).toBe('Mournes and Armagh');
  expect(hillById('20137').name).toBe('Cuilcagh');
  expect([named('Errigal'), named('Snaefell')]).toEqual([undefined, undefined]);
});

test('each hill is in one of 55 areas, highest first', () => {
  expect(AREAS).toHaveLength(55);
  expect(AREAS.flatMap(({ hills }) => hills)).toHaveLength(HILLS.length);
  for (const { hills } of AREAS) {
    expect(hills).toEqual([...hills].sort((a, b) => b.heightM - a.heightM));
  }
  expect([...new Set(AREAS.map(({ country }) => country))]).toEqual([
    'Scotland',
    'England',
    'Wales',
    'Northern Ireland',
  ]);
});
