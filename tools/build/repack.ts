/**
 * Runs after `npm pack`, and makes its tarball again with a manifest for the server alone. The
 * checkout's own lists React Native and the rest, which a host has no use for.
 */

import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import manifest from '../../package.json';
import { UNBUNDLED_PACKAGES } from '../../server/bundle';

const { name, version, description, engines, bin, files } = manifest;
const dependencies = Object.fromEntries(
  UNBUNDLED_PACKAGES.map((dependency) => [dependency, manifest.dependencies[dependency]]),
);
const destination = resolve(
  process.env.INIT_CWD ?? '.',
  process.env.npm_config_pack_destination ?? '.',
);

const folder = mkdtempSync(join(tmpdir(), 'hill-weather-pack-'));
try {
  for (const path of [...files, 'README.md']) cpSync(path, join(folder, path), { recursive: true });
  writeFileSync(
    join(folder, 'package.json'),
    JSON.stringify({ name, version, description, engines, bin, dependencies }, null, 2),
  );
  execSync('npm pack --loglevel=error', {
    cwd: folder,
    env: { ...process.env, npm_config_pack_destination: destination },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
} finally {
  rmSync(folder, { recursive: true });
}
