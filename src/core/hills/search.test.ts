import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HILLS } from './catalogue';
import { createHillSearch, MAX_MATCHES } from './search';

const search = createHillSearch(HILLS);
const namesFor = (query) => search(query).map(({ matchedName }) => matchedName);
const namesOf = (hill) => [hill.name, ...hill.otherNames];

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
  ])('%j finds %s first', (query, name) => {
    expect(namesFor(query)[0]).toBe(name);
  });

  test('an accent changes nothing', () => {
    expect(namesFor('sgùrr')).toEqual(namesFor('sgurr'));
    expect(namesFor('sgùrr')).toContain('Sgurr nan Gillean');
  });

  test.each(['', '   ', '’', '-', '.*', '山', 'no such hill'])('%j finds nothing', (query) => {
    expect(search(query)).toEqual([]);
  });
});

test('every result for "ben" shows "ben", and no hill with it is missed', () => {
  const hasBen = (name) => /ben/i.test(name);
  expect(namesFor('ben').filter((name) => !hasBen(name))).toEqual([]);
  expect(search('ben')).toHaveLength(HILLS.filter((hill) => namesOf(hill).some(hasBen)).length);
});

test('one word does not run across two', () => {
  expect(namesFor('ant').filter((name) => !/ant/i.test(name))).toEqual([]);
  expect(namesFor('ennevis')).toEqual([]);
});

test('an alternative name is shown where it is the match', () => {
  expect(search('ben arthur')).toMatchObject([
    { hill: { name: 'The Cobbler' }, matchedName: 'Ben Arthur' },
  ]);
});

test('whole names, then starts of names, then starts of words, then the rest', () => {
  const names = ['Thornlaw', 'Great Law', 'Lawers', 'Law', 'Lawson Top'];
  const hills = names.map((name) => ({ ...HILLS[0], name, otherNames: [] }));
  expect(createHillSearch(hills)('law').map(({ matchedName }) => matchedName)).toEqual([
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

test('a single letter is cut short, and no word of four letters or more is', () => {
  expect(search('a')).toHaveLength(MAX_MATCHES);
  const words = new Set(HILLS.flatMap(({ name }) => name.match(/[a-z]{4,}/gi) ?? []));
  expect([...words].filter((word) => search(word).length === MAX_MATCHES)).toEqual([]);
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
  const names = createHillSearch(HILLS)('cairngorm').map(({ matchedName }) => matchedName);
  expect(names).toEqual(['Cairn Gorm', 'Derry Cairngorm']);
});
