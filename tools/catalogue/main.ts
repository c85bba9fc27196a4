import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { CLASSIFICATIONS } from '@/core/hills/hill';
import { typedPath } from '../typed-path';
import { buildCatalogue } from './build';
import { formatJson, readDownload, readSource, versionInName } from './files';
import { InputError } from './table';

interface Options {
  dobihVersion?: string;
  tables: string;
  out: string;
}

function run(download: string, { dobihVersion, tables, out }: Options): void {
  const dobih = readDownload(download);
  const version = dobihVersion ?? versionInName(dobih.file);
  if (version === undefined) {
    throw new InputError(`${dobih.file} has no version in its name: add --dobih-version 18.4.`);
  }
  const { catalogue, carParks } = buildCatalogue({
    version,
    dobih,
    areas: readSource(join(tables, 'areas.csv')),
    terrain: readSource(join(tables, 'terrain.csv')),
    otherNames: readSource(join(tables, 'other-names.csv')),
    routeGuides: readSource(join(tables, 'route-guides.csv')),
    carParks: readSource(join(tables, 'car-parks.csv')),
  });

  mkdirSync(out, { recursive: true });
  writeFileSync(join(out, 'catalogue.generated.json'), `${formatJson(catalogue)}\n`);
  writeFileSync(join(out, 'car-parks.generated.json'), `${formatJson(carParks)}\n`);

  const { hills, areas, classifications } = catalogue;
  const listings = hills.flatMap((record) => classifications[record[5]] ?? []);
  const counts = CLASSIFICATIONS.map(
    (list) => `\n  ${list} ${listings.filter((listing) => listing === list).length}`,
  );
  console.log(
    `DoBIH v${version}: ${hills.length} hills in ${areas.length} areas${counts.join('')}`,
  );
}

program
  .name('npm run catalogue --')
  .description("Builds the app's hill catalogue. Bad input is named, and nothing is written.")
  .argument('<download>', "DoBIH's hillcsv.zip, or the CSV file in it", typedPath)
  .option('--dobih-version <version>', "the release, if the CSV file's name does not give it")
  .option('--tables <folder>', 'our own tables', typedPath, 'data')
  .option('--out <folder>', 'where the catalogue goes', typedPath, 'src/core/hills')
  .action((download: string, options: Options) => {
    try {
      run(download, options);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      program.error(`${error.message}\nNothing was written.`);
    }
  })
  .parse();
