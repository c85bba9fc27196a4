import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startProgram } from './program';

export const DIST_DIR = process.env.DIST_DIR ?? 'dist';

/** A server for one test, which may stop it or change its settings. */
export async function serve(dist: string) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hill-weather-e2e-'));
  const start = (env = {}) => startProgram(join(dist, 'server.mjs'), { DATA_DIR, ...env });
  let program = await start();
  const { url, demoUrl } = program;
  return {
    url,
    demoUrl,
    stop: () => program.stop(),
    async restart(env = {}) {
      await program.stop();
      program = await start({ ...env, PORT: new URL(url).port });
    },
    async [Symbol.asyncDispose]() {
      await program.stop();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
