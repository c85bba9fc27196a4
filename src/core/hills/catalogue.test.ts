import { expect, test } from 'vitest';
import { AREAS } from './areas';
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
    classifications: ['Munro', 'Marilyn'],
    area: 'Ben Nevis and the Mamores',
    technical: false,
    routeGuideUrl: expect.stringContaining('https://www.walkhighlands.co.uk/'),
  });
});

test.each(['0', '', 'constructor'])('has no hill %j', (id) => {
  expect(hillById(id)).toBeUndefined();
});

test.each(['Crib Goch', 'Aonach Eagach - Meall Dearg', 'Sgurr Dearg - Inaccessible Pinnacle'])(
  '%s is technical',
  (name) => expect(named(name).technical).toBe(true),
);

test('every technical hill has a warning, and a firing range warns without being technical', () => {
  expect(HILLS.filter((hill) => hill.technical && !hill.terrainWarning)).toEqual([]);
  expect(named('Mickle Fell')).toMatchObject({
    technical: false,
    terrainWarning: expect.any(String),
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
