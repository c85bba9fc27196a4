import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { buildCatalogue } from './build';

// Invented hills, in the shape of the real files.
const TABLES = {
  dobih: `Number,Name,Section,Area,County,Country,Metres,Latitude,Longitude,Ma,Ma=,M,F,C,G,D,N,W
1,Low Graham,01A,,Perth,S,605,56.1,-4.1,1,0,0,0,0,1,0,0,0
2,Big Ben [Beinn Mhor] - North Top [Cnoc],01A,,Perth,S,1000.4,56.123456,-4.2,1,0,1,0,0,0,0,0,0
3,High Graham,01A,Wee Range,Perth,S,609.6,56.3,-4.3,0,0,0,0,0,1,0,0,0
4,Twin and Furth,01A,,Cumbria,E,950,54.4,-3.1,0,1,0,1,0,0,0,0,0
5,Slieve North,43B,,"Newry, Mourne and Down",I,500,54.2,-6,1,0,0,0,0,0,0,0,0
6,Slieve South,50A,,Kerry,I,1000,52,-9.7,1,0,0,0,0,0,0,0,0
7,Manx Top,29,,Isle of Man,M,600,54.2,-4.4,1,0,0,0,0,0,0,0,0
`,
  areas: `area,country,covers,mwis_forecast
Mournes,Northern Ireland,43A|43B,
Perthshire,Scotland,01A,scottish/southeastern-highlands
Wee Hills,Scotland,Wee Range,
`,
  terrain: `hill_number,hill,kind,warning
2,Big Ben,usual-route,"A long, exposed scramble."
3,High Graham,access,A firing range.
`,
  routeGuides: 'hill_number,url\n2,https://example.org/big-ben\n',
  carParks: 'hill_number,lat,lon,name\n2,56.1111111,-4.2,Glen car park\n3,56.3,-4.31,\n',
};

const build = (changes = {}) =>
  buildCatalogue({
    version: '19',
    ...Object.fromEntries(
      Object.entries({ ...TABLES, ...changes }).map(([key, text]) => [
        key,
        { file: `${key}.csv`, text },
      ]),
    ),
  });

test('keeps the listed UK hills, highest first, with their lists and areas', () => {
  const { hills, areas, classifications } = build().catalogue;
  expect(hills.map((row) => [row[6], areas[row[4]].name, classifications[row[5]]])).toEqual([
    ['Big Ben - North Top', 'Perthshire', ['Munro', 'Marilyn']],
    ['High Graham', 'Wee Hills', ['Fiona']],
    ['Low Graham', 'Perthshire', ['Marilyn']],
    ['Slieve North', 'Mournes', ['Marilyn']],
  ]);
  expect(hills[0].slice(0, 4)).toEqual(['2', 1000.4, 56.12346, -4.2]);
  expect(hills[0][7]).toEqual(['Beinn Mhor', 'Cnoc']);
  expect(areas.map(({ name }) => name)).toEqual(['Perthshire', 'Wee Hills', 'Mournes']);
});

test('an access warning does not make a hill technical', () => {
  expect(build().catalogue.terrain).toEqual({
    2: { technical: true, warning: 'A long, exposed scramble.' },
    3: { technical: false, warning: 'A firing range.' },
  });
});

test('car parks stay out of the catalogue, and each file carries its own credit', () => {
  const { catalogue, carParks } = build();
  expect(carParks.carParks).toEqual({
    2: { lat: 56.11111, lon: -4.2, name: 'Glen car park' },
    3: { lat: 56.3, lon: -4.31 },
  });
  expect(carParks.credit).toMatch(/OpenStreetMap contributors.*ODbL/);
  expect(catalogue.credit).toMatch(/British and Irish Hills v19.*CC BY 4\.0/);
  expect(JSON.stringify(catalogue)).not.toContain('Glen car park');
});

test('a table saved by a spreadsheet reads the same', () => {
  const terrain = `\ufeff${TABLES.terrain.replace('kind', ' Kind ')},,,\n`.replace(/\n/g, '\r\n');
  expect(build({ terrain })).toEqual(build());
});

test.each([
  ['dobih', '1000.4', '', 'dobih.csv, row 3, column Metres: "" must be a number'],
  ['dobih', '1000.4', '3282', 'row 3, column Metres: "3282" must be from 100 to 1400'],
  ['dobih', '56.3,-4.3', '-4.3,56.3', 'row 4, column Latitude: "-4.3" must be from 49 to 61'],
  ['dobih', '-4.1,1', '-4.1,yes', 'row 2, column Ma: "yes" must be 0 or 1'],
  ['dobih', '3,High', '2,High', 'row 4, column Number: "2" is on an earlier row too'],
  ['dobih', '43B', '44A', 'row 6, column Section: "44A" is in no area: add it to areas.csv'],
  ['dobih', 'Metres', 'Height', 'dobih.csv, row 1: no column is headed Metres'],
  ['dobih', /,0,0,0\n$/, '', /dobih\.csv is not .* on line 8/],
  ['areas', 'Wee Range', '01A', 'areas.csv, row 4, column covers: "01A" has 01A'],
  ['terrain', 'access', 'easy', 'terrain.csv, row 3, column kind: "easy" must be unavoidable'],
  ['terrain', '2,Big', '22,Big', 'row 2, column hill_number: "22" is not a listed UK hill'],
  ['terrain', '3,High', '2,High', 'row 3, column hill_number: "2" is on an earlier row too'],
  ['terrain', /\n[^]*/, '\n', 'terrain.csv has no rows under its headings'],
  ['routeGuides', 'https', 'http', /row 2, column url: .* must be an https address/],
  ['carParks', '-4.31', '4.31', 'carParks.csv, row 3, column lon: "4.31" must be from -9 to 2'],
])('in %s, %s changed to %j is refused', (table, from, to, message) => {
  expect(() => build({ [table]: TABLES[table].replace(from, to) })).toThrow(message);
});

describe('the command', () => {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'areas.csv'), TABLES.areas);
  writeFileSync(join(folder, 'terrain.csv'), TABLES.terrain);
  writeFileSync(join(folder, 'route-guides.csv'), TABLES.routeGuides);
  writeFileSync(join(folder, 'car-parks.csv'), TABLES.carParks);

  function run(name, contents) {
    const [download, out] = [join(folder, name), join(folder, `${name}.out`)];
    writeFileSync(download, contents);
    const args = ['tools/catalogue/main.ts', download, '--tables', folder, '--out', out];
    return { out, ...spawnSync('node', ['--import', 'tsx', ...args], { encoding: 'utf8' }) };
  }

  test('reads the zip, taking the version from the name of the file in it', () => {
    const { out, stdout } = run('hills.zip', zipSync({ 'DoBIH_v19.csv': strToU8(TABLES.dobih) }));
    const written = (file) => JSON.parse(readFileSync(join(out, file), 'utf8'));
    expect(stdout).toContain('DoBIH v19: 4 hills in 3 areas');
    expect(written('catalogue.generated.json')).toEqual(build().catalogue);
    expect(written('car-parks.generated.json')).toEqual(build().carParks);
  });

  test.each([
    ['DoBIH_v19_1.csv', TABLES.dobih.replace('605', 'tall'), 'row 2, column Metres'],
    ['hills.csv', TABLES.dobih, 'has no version in its name'],
    ['error-page.zip', '<html>', 'cannot be unzipped'],
  ])('names the fault in %s and writes nothing', (name, contents, message) => {
    const { out, status, stderr } = run(name, contents);
    expect(stderr).toContain(message);
    expect(status).toBe(1);
    expect(existsSync(out)).toBe(false);
  });
});
