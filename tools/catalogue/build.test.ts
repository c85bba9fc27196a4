import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { buildCatalogue } from './build';

// Invented hills, in the shape of the real files.
const TABLES = {
  dobih: `Number,Name,Section,Area,County,Country,Metres,Grid ref,Latitude,Longitude,Ma,Ma=,M,F,C,G,D,N,W
1,Low Graham,01A,,Perth,S,605,NN100100,56.1,-4.1,1,0,0,0,0,1,0,0,0
2,Big Ben [Beinn Mhor] - North Top [Cnoc],01A,,Perth,S,1000.4,NN200200,56.123456,-4.2,1,0,1,0,0,0,0,0,0
3,High Graham,01A,Wee Range,Perth,S,609.6,NN300300,56.3,-4.3,0,0,0,0,0,1,0,0,0
4,Twin and Furth,01A,,Cumbria,E,950,NN400400,54.4,-3.1,0,1,0,1,0,0,0,0,0
5,Slieve North,43B,,"Newry, Mourne and Down",I,500,J500500,54.2,-6,1,0,0,0,0,0,0,0,0
6,Slieve South,50A,,Kerry,I,1000,J600600,52,-9.7,1,0,0,0,0,0,0,0,0
7,Manx Top,29,,Isle of Man,M,600,NN700700,54.2,-4.4,1,0,0,0,0,0,0,0,0
`,
  areas: `area,country,covers,mwis_forecast,other_names
Mournes,Northern Ireland,43B,,
Perthshire,Scotland,01A,scottish/southeastern-highlands,Tayside | Crieff
Wee Hills,Scotland,Wee Range,,
`,
  terrain: `hill_number,hill,kind,warning
2,Big Ben,usual-route,"A long, exposed scramble."
3,High Graham,access,A firing range.
`,
  otherNames: 'hill_number,hill,names\n2,Big Ben,The Ben|Benny\n',
  routeGuides: 'hill_number,url\n2,https://example.org/big-ben\n',
  carParks:
    'hill_number,lat,lon,name,method\n2,56.1111111,-4.2,Glen car park,\n3,56.3,-4.31,,nearest\n',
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
  expect(hills.map((row) => [row[7], areas[row[4]].name, classifications[row[5]]])).toEqual([
    ['Big Ben - North Top', 'Perthshire', ['Munro', 'Marilyn']],
    ['High Graham', 'Wee Hills', ['Fiona']],
    ['Low Graham', 'Perthshire', ['Marilyn']],
    ['Slieve North', 'Mournes', ['Marilyn']],
  ]);
  expect(hills[0].slice(0, 4)).toEqual(['2', 1000.4, 56.12346, -4.2]);
  expect(hills[0].slice(6)).toEqual(['NN200200', 'Big Ben - North Top', ['Beinn Mhor', 'Cnoc']]);
  expect(areas.map(({ name }) => name)).toEqual(['Perthshire', 'Wee Hills', 'Mournes']);
});

test('takes in warnings and other names', () => {
  const { terrain, nicknames, areas } = build().catalogue;
  expect(terrain).toEqual({
    2: { kind: 'usual-route', text: 'A long, exposed scramble.' },
    3: { kind: 'access', text: 'A firing range.' },
  });
  expect(nicknames).toEqual({ 2: ['The Ben', 'Benny'] });
  expect(areas[0].otherNames).toEqual(['Tayside', 'Crieff']);
});

test('only hills that share a name and an area are placed by a neighbour', () => {
  const namesakes = `${TABLES.dobih}8,Low-graham,01A,,Perth,S,700,NN800800,56.15,-4.2,1,0,0,0,0,0,0,0,0
9,Low Graham,01A,Wee Range,Perth,S,500,NN900900,56.31,-4.3,1,0,0,0,0,0,0,0,0`;
  expect(build({ dobih: namesakes }).catalogue.whereabouts).toEqual({
    1: '7 km SE of Big Ben',
    8: '3 km N of Big Ben',
  });
});

test('car parks stay out of the catalogue, and each file carries its own credit', () => {
  const { catalogue, carParks } = build();
  expect(carParks.carParks).toEqual({
    2: { lat: 56.11111, lon: -4.2, name: 'Glen car park' },
    3: { lat: 56.3, lon: -4.31, isMerelyNearest: true },
  });
  expect(carParks.credit).toMatch(/OpenStreetMap contributors.*ODbL/);
  expect(catalogue.credit).toMatch(/British and Irish Hills v19.*CC BY 4\.0/);
  expect(JSON.stringify(catalogue)).not.toContain('Glen car park');
});

test.each([
  ['a byte order mark and CRLF', 'terrain', `\ufeff${TABLES.terrain},,,\n`.replace(/\n/g, '\r\n')],
  [
    'capitals',
    'terrain',
    TABLES.terrain.replace('kind', ' Kind ').replace('usual-route', 'Usual route'),
  ],
  ['capitals', 'areas', TABLES.areas.replace('Scotland,01A', 'SCOTLAND,01a')],
  ['semicolons', 'terrain', TABLES.terrain.replace(/,(?! )/g, ';').replace(/"/g, '')],
  ['odd spaces', 'carParks', TABLES.carParks.replace('Glen car', 'Glen\u00a0 car')],
  ['tabs', 'areas', TABLES.areas.replace(/,/g, '\t')],
  ['decimal commas', 'carParks', TABLES.carParks.replace(/,/g, ';').replace(/\./g, ',')],
])('saved with %s, %s reads the same', (_, table, text) => {
  expect(build({ [table]: text })).toEqual(build());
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
  ['areas', 'Wee Range', 'Wee Rnage', 'has Wee Rnage, which covers no hill'],
  ['areas', '43B', '43A|43B', 'row 2, column covers: "43A|43B" has 43A, which covers no hill'],
  ['carParks', '56.3,', '56.44,', 'carParks.csv, row 3, column hill_number: "3" is 16 km from'],
  ['carParks', 'nearest', 'closest', 'column method: "closest" must be one of'],
  ['dobih', '1000.4', '"1,000"', 'column Metres: "1,000" must be from 100 to 1400'],
  ['terrain', 'access', 'easy', 'terrain.csv, row 3, column kind: "easy" must be one of unav'],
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
  writeFileSync(join(folder, 'other-names.csv'), TABLES.otherNames);
  writeFileSync(join(folder, 'route-guides.csv'), TABLES.routeGuides);
  writeFileSync(join(folder, 'car-parks.csv'), TABLES.carParks);

  /** As npm runs it from another folder: in the project's root, with paths relative to the caller. */
  function run(name, contents) {
    writeFileSync(join(folder, name), contents);
    const args = ['tools/catalogue/main.ts', name, '--tables', '.', '--out', `${name}.out`];
    const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } };
    return {
      out: join(folder, `${name}.out`),
      ...spawnSync('node', ['--import', 'tsx', ...args], options),
    };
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
    ['DoBIH_v19_2.csv', Buffer.from(`${TABLES.dobih}Sgùrr`, 'latin1'), 'save it as "CSV UTF-8"'],
    ['error-page.zip', '<html>', 'cannot be unzipped'],
  ])('names the fault in %s and writes nothing', (name, contents, message) => {
    const { out, status, stderr } = run(name, contents);
    expect(stderr).toContain(message);
    expect(status).toBe(1);
    expect(existsSync(out)).toBe(false);
  });
});
