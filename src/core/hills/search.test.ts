import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AREAS } from './areas';
import { HILLS } from './catalogue';
import { createSearch } from './search';

const resultsFor = createSearch(HILLS, AREAS);
const search = (query) => resultsFor(query).hills;
const namesFor = (query) => search(query).map(({ matchedName }) => matchedName);
const namesOf = (hill) => [hill.name, ...hill.otherNames, ...hill.nicknames];

describe('a name as people type it', () => {
  test.each([
    ['A’ Mhaighdean', "A' Mhaighdean"],
    ["a'mhaighdean", "A' Mhaighdean"],
    ['a mhaighdean', "A' Mhaighdean"],
    ['amhaighdean', "A' Mhaighdean"],
    ['Sgùrr Alasdair', 'Sgurr Alasdair'],
    ['Sgu\u0300rr Alasdair', 'Sgurr Alasdair'],
    [' BEN  NEVIS ', 'Ben Nevis'],
    ['ben\u00a0nevis\n', 'Ben Nevis'],
    ['bennevis', 'Ben Nevis'],
    ['yr wyddfa', 'Snowdon - Yr Wyddfa'],
    ['snowdon – yr wyddfa', 'Snowdon - Yr Wyddfa'],
    ['bla bheinn', 'Blabheinn'],
    ['pen-y-fan', 'Pen y Fan'],
    ['pen y ghent', 'Pen-y-ghent'],
    ['sca fell pike', 'Scafell Pike'],
    ['gummers how', "Gummer's How"],
    ['s airde', "'S Airde Beinn"],
    ['red pike wasdale', 'Red Pike (Wasdale)'],
    ['the aonach eagach', 'Aonach Eagach - Sgorr nam Fiannaidh'],
    ['Mount Snowdon', 'Snowdon - Yr Wyddfa'],
    ['old man coniston', 'The Old Man of Coniston'],
    ['gable great', 'Great Gable'],
    ["pike o' stickle", 'Pike of Stickle'],
    ['scafel pike', 'Scafell Pike'],
  ])('%j finds %s first', (query, name) => {
    expect(namesFor(query)[0]).toBe(name);
    expect(resultsFor(query).isNear).toBe(false);
  });

  test('an accent changes nothing', () => {
    expect(namesFor('sgùrr')).toEqual(namesFor('sgurr'));
    expect(namesFor('sgùrr')).toContain('Sgurr nan Gillean');
  });

  test.each(['', '   ', '’', '-', '.*', '山', 'no such hill', 'zzz', 'abcde'.repeat(20)])(
    '%j finds nothing',
    (query) => {
      expect(resultsFor(query)).toMatchObject({ hills: [], areas: [] });
    },
  );
});

test.each([
  ['ben macdhui', 'Ben Macdui'],
  ['cader idris', 'Cadair Idris - Penygadair'],
  ['ben alligin', 'Beinn Alligin - Sgurr Mor'],
  ['saint sunday crag', 'St Sunday Crag'],
  ['carnedd llywelyn', 'Carnedd Llewelyn'],
  ['carn eige', 'Carn Eighe'],
  ['helvelyn', 'Helvellyn'],
  ['beinn lomond', 'Ben Lomond'],
  ['benlomand', 'Ben Lomond'],
  ['helvellyn via striding edge', 'Helvellyn'],
])('%j is a near spelling of %s', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
  expect(resultsFor(query).isNear).toBe(true);
});

test.each([
  ['blaven', 'Blabheinn'],
  ['stac polly', 'Stac Pollaidh'],
  ['in pinn', 'Sgurr Dearg - Inaccessible Pinnacle'],
  ['skirrid', 'Ysgyryd Fawr'],
])('%j is a nickname of %s', (query, name) => {
  expect(search(query).map(({ hill }) => hill.name)).toEqual([name]);
});

test.each([
  ['ben more mull', '1301'],
  ['ben more crianlarich', '26'],
  ['Tryfan, Snowdonia', '1977'],
  ['bein derg ullapool', '1062'],
])('the place in %j picks out one hill', (query, id) => {
  expect(search(query).map(({ hill }) => hill.id)).toEqual([id]);
});

describe('areas', () => {
  const areasFor = (query) => resultsFor(query).areas.map(({ name }) => name);

  test.each([
    ['lake district', /^Lake District/, 7],
    ['the lakes', /^Lake District/, 7],
    ['eryri', /^Snowdonia/, 2],
    ['glen coe', /^Glen Coe/, 1],
    ['skye', /^Skye/, 1],
    ['dartmoor', /^South West England/, 1],
  ])('%j leads with its areas', (query, name, count) => {
    expect(areasFor(query)).toEqual(Array(count).fill(expect.stringMatching(name)));
    expect(resultsFor(query)).toMatchObject({ areasLead: true, isNear: false });
  });

  test('an area leads hills that only start like it, and follows those that are named', () => {
    expect(areasFor('mull')).toEqual(['Mull and the Small Isles']);
    expect(resultsFor('mull').areasLead).toBe(true);
    expect(areasFor('ben nevis')).toEqual(['Ben Nevis and the Mamores']);
    expect(resultsFor('ben nevis').areasLead).toBe(false);
  });

  test('a slip finds an area too', () => {
    expect(areasFor('torridan')).toEqual(['Torridon and Applecross']);
  });
});

test('every result for "ben" shows "ben", and no hill with it is missed', () => {
  const hasBen = (name) => /ben/i.test(name);
  expect(namesFor('ben').filter((name) => !hasBen(name))).toEqual([]);
  expect(search('ben')).toHaveLength(HILLS.filter((hill) => namesOf(hill).some(hasBen)).length);
});

test('one word does not run across two', () => {
  expect(namesFor('ant').filter((name) => !/ant/i.test(name))).toEqual([]);
  expect(resultsFor('ennevis').isNear).toBe(true);
});

test('an alternative name is shown where it is the match', () => {
  expect(search('ben arthur')).toMatchObject([
    { hill: { name: 'The Cobbler' }, matchedName: 'Ben Arthur' },
  ]);
});

test('whole names, then starts of names, then starts of words, then the rest', () => {
  const names = ['Thornlaw', 'Great Law', 'Lawers', 'Law', 'Lawson Top'];
  const hills = names.map((name) => ({ ...HILLS[0], name, otherNames: [] }));
  expect(createSearch(hills, [])('law').hills.map(({ matchedName }) => matchedName)).toEqual([
    'Law',
    'Lawers',
    'Lawson Top',
    'Great Law',
    'Thornlaw',
  ]);
});

test('hills that share a name are each listed once, highest first', () => {
  const heights = search('beinn bhreac')
    .filter(({ matchedName }) => matchedName === 'Beinn Bhreac')
    .map(({ hill }) => hill.heightM);
  expect(heights.length).toBeGreaterThanOrEqual(12);
  expect(heights).toEqual([...new Set(heights)].sort((a, b) => b - a));
});

test('every hill is found by each of its names', () => {
  const lost = HILLS.flatMap((hill) =>
    namesOf(hill).filter((name) => !search(name).some((match) => match.hill === hill)),
  );
  expect(lost).toEqual([]);
});

test('any text is safe to search for, and lists no hill twice', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: 'binary' })), (query) => {
      const ids = search(query).map(({ hill }) => hill.id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a whole name typed without its space comes before names that hold those letters', () => {
  expect(namesFor('cairngorm')).toEqual(['Cairn Gorm', 'Derry Cairngorm']);
});
