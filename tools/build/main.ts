/** Builds the web app and its server into dist/, or into DIST_DIR. */

import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from '../../server/bundle';
import { exportWeb, webSourcesHash } from './web';

async function build(dist: string): Promise<void> {
  const web = join(dist, 'web');
  const stamp = join(dist, 'web.sha256');
  const sourcesHash = webSourcesHash();
  const isCurrent = [web, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === sourcesHash;
  if (!isCurrent) {
    rmSync(stamp, { force: true });
    await exportWeb(web);
    writeFileSync(stamp, sourcesHash);
  }
  // Quicker to make again than to check.
  bundleServer(dist);
}

build(process.env.DIST_DIR ?? 'dist').catch((error: Error) => {
  console.error(`The build failed: ${error.message}`);
  process.exitCode = 1;
});
