import { expect, test } from 'vitest';
import { HILLS } from '@/core/hills/catalogue';
import { readSource } from './files';
import { readByHill, terrainSchema } from './side-tables';

test('every warning in data/terrain.csv has been built into the catalogue', () => {
  const ids = new Set(HILLS.map(({ id }) => id));
  const table = readByHill(readSource('data/terrain.csv'), ids, terrainSchema, (row) => row);
  const warned = HILLS.filter(({ terrainWarning }) => terrainWarning);
  expect(Object.fromEntries(warned.map((hill) => [hill.id, hill.terrainWarning]))).toEqual(
    Object.fromEntries(Object.entries(table).map(([id, { warning }]) => [id, warning])),
  );
});
