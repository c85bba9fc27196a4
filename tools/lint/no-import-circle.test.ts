import { resolve } from 'node:path';
import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import rule from './no-import-circle';

const config = {
  files: ['**/*.ts'],
  plugins: { local: { rules: { rule } } },
  rules: { 'local/rule': 'error' },
};
const faultsOf = (file, text) =>
  new Linter().verify(text, config, resolve(file)).map(({ message }) => message);

test('finds a circle that a type import closes', () => {
  // The distance module imports only a type from this one.
  expect(faultsOf('src/core/hills/hill.ts', "import '@/core/hills/distance';")).toEqual([
    'Import circle: src/core/hills/distance.ts → src/core/hills/hill.ts',
  ]);
  expect(faultsOf('src/core/hills/distance.ts', "import './hill';")).toEqual([]);
});
