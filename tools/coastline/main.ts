/** Cuts the map's coastline out of Natural Earth's 1:10m countries: `npx tsx tools/coastline/main.ts`. */

import { readFileSync, writeFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type World = Topology<{ countries: GeometryCollection<{ name: string }> }>;

const COUNTRIES = ['United Kingdom', 'Ireland', 'Isle of Man'];
const SOURCE = 'node_modules/world-atlas/countries-10m.json';
const OUTPUT = 'src/features/explore/map/coastline.generated.json';

const world: World = JSON.parse(readFileSync(SOURCE, 'utf8'));
const polygons = feature(world, world.objects.countries)
  .features.filter(({ properties }) => COUNTRIES.includes(properties.name))
  .flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });

// Three decimals are about 100 m, which is finer than the source.
const json = JSON.stringify(polygons, (_key, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value,
);
writeFileSync(OUTPUT, `${json}\n`);
console.log(`${OUTPUT}: ${polygons.length} polygons, ${Math.round(json.length / 1000)} KB`);
