import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { bundleServer } from './bundle';
import { favouritesOf, post } from './testing/http';
import { createScratchDatabase, lockTable, runSql, TEST_DATABASE_URL } from './testing/postgres';
import { freePortPair, startProgram } from './testing/program';

const TRANSFER = { status: 'free_forever', favourites: favouritesOf('a-private-hill') };

let dist, programPath, scratch, DATA_DIR;
beforeAll(() => {
  // Inside node_modules, where the bundle can find PGlite.
  mkdirSync('node_modules/.cache', { recursive: true });
  dist = mkdtempSync('node_modules/.cache/server-');
  programPath = bundleServer(dist);
  cpSync('public', join(dist, 'web'), { recursive: true });
  scratch = mkdtempSync(join(tmpdir(), 'hill-weather-'));
  DATA_DIR = join(scratch, 'a folder with a name longer than a socket’s path '.repeat(3).trim());
});
afterAll(() => [dist, scratch].forEach((folder) => rmSync(folder, { recursive: true })));

async function start(env = {}, args = []) {
  const program = await startProgram(programPath, { DATA_DIR, ...env }, args);
  onTestFinished(() => program.stop('SIGKILL'));
  return program;
}

const newCode = async (url) => (await post(`${url}/sync-codes`, TRANSFER)).body.code;
const redeem = (url, code) => post(`${url}/sync-codes/redeem`, { code });
const refusal = (message) => ({ exitCode: 1, message: expect.stringMatching(message) });

async function expectCodesToSurviveAKill(env) {
  const first = await start(env);
  const [used, unused] = [await newCode(first.url), await newCode(first.url)];
  await redeem(first.url, used);
  await first.stop('SIGKILL');

  const { url } = await start(env);
  expect((await redeem(url, used)).status).toBe(404);
  expect((await redeem(url, unused)).body).toEqual(TRANSFER);
}

describe('on the embedded database', () => {
  test('codes survive kill -9', () => expectCodesToSurviveAKill({}));

  describe.skipIf(!which.sync('strace', { nothrow: true }))('under strace', () => {
    /** Returns a function that ends the trace and gives its text. */
    async function trace({ pid }, ...options) {
      const strace = spawn('strace', ['-y', ...options, '-p', String(pid)]);
      const closed = once(strace, 'close');
      let text = '';
      strace.stderr.on('data', (chunk) => (text += chunk));
      await vi.waitFor(() => expect(text).toContain('attached'), { timeout: 10_000 });
      return async () => {
        strace.kill();
        await closed;
        return text;
      };
    }

    test('the log is on disk before a create or a redeem is answered', async () => {
      const program = await start();
      const endTrace = await trace(program, '-e', 'trace=pwrite64,fsync,write,writev');
      await redeem(program.url, await newCode(program.url));
      const steps = (await endTrace()).match(/^\w+(?=\(\d+<[^>]*pg_wal)|HTTP\/1.1 \d+/gm);
      expect(steps.join()).toMatch(/pwrite64,fsync,HTTP\/1.1 201,.*pwrite64,fsync,HTTP\/1.1 200$/);
    });

    test('a failed fsync hands out no code, and stops the server with its codes whole', async () => {
      const program = await start();
      const code = await newCode(program.url);
      await trace(program, '-e', 'trace=fsync', '-e', 'inject=fsync:error=EIO');
      await expect(newCode(program.url)).rejects.toThrow('fetch failed');
      await program.stop();
      expect(program.output()).toContain('Writing to disk failed: EIO');
      expect((await redeem((await start()).url, code)).body).toEqual(TRANSFER);
    });
  });

  test('a kill while the database is first being written does no harm', async () => {
    const env = { DATA_DIR: join(scratch, 'interrupted'), PORT: String(await freePortPair()) };
    const first = spawn(process.execPath, [programPath], { env });
    // PGlite takes this file to mean that the folder is complete, and writes it before the end.
    const marks = ['database', 'database.new'].map((name) =>
      join(env.DATA_DIR, name, 'PG_VERSION'),
    );
    await vi.waitUntil(() => marks.some(existsSync), { interval: 1, timeout: 40_000 });
    first.kill('SIGKILL');
    await once(first, 'close');
    const { url } = await start(env);
    expect((await redeem(url, await newCode(url))).body).toEqual(TRANSFER);
  });

  test('a second server on the folder is refused, even while the first is suspended', async () => {
    const first = await start();
    const code = await newCode(first.url);
    await expect(start()).rejects.toMatchObject(refusal(/^.*Another server is using.*\n$/));
    first.signal('SIGSTOP');
    await expect(start()).rejects.toMatchObject(refusal(/Another server is using/));
    first.signal('SIGCONT');
    expect((await redeem(first.url, code)).body).toEqual(TRANSFER);
  });

  test('a port in use gets a one-line message', async () => {
    const { port } = new URL((await start()).url);
    await expect(start({ PORT: port })).rejects.toMatchObject(
      refusal(new RegExp(`^hill-weather: Port ${port} is in use.*\n$`)),
    );
  });

  test('nothing is logged about any request', async () => {
    const { url, output, stop } = await start({ TRUST_PROXY: '1' });
    const atStart = output();
    const code = await newCode(url);
    await redeem(url, code);
    await redeem(url, code);
    await post(`${url}/sync-codes`, '{"a-private-hill', { 'X-Forwarded-For': '203.0.113.9' });
    await stop();
    expect(output()).toBe(atStart);
  });

  test('the demo has its own codes, and none of the real site’s keys', async () => {
    const { url, demoUrl } = await start({ FORECAST_API_KEY: 'a-paid-key' });
    const [page, demoPage] = await Promise.all(
      [url, demoUrl].map(async (site) => (await fetch(site)).text()),
    );
    expect(page).toMatch(/a-paid-key.*"demo":false/);
    expect(demoPage).toContain('"demo":true');
    expect(demoPage).not.toContain('a-paid-key');

    const code = await newCode(demoUrl);
    expect((await redeem(url, code)).status).toBe(404);
    expect((await redeem(demoUrl, await newCode(url))).status).toBe(404);
    expect((await redeem(demoUrl, code)).body).toEqual(TRANSFER);
  });

  test.each([
    [{ DEMO: 'false' }, []],
    [{ DEMO: 'true' }, ['--no-demo']],
  ])('%o with the flags %o leaves the demo’s port shut', async (env, args) => {
    const { url, demoUrl, output } = await start(env, args);
    expect((await fetch(`${url}/health`)).status).toBe(200);
    await expect(fetch(demoUrl)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
    expect(output()).not.toContain('Demo');
  });
});

test.each([
  [{ PORT: '70000' }, /PORT.*from 1 to 65534/],
  [{ TRUST_PROXY: 'yes' }, /TRUST_PROXY.*whole number/],
  [{ DEMO: 'maybe' }, /DEMO.*true or false/],
  [{ GRANT_FREE_FOREVER: 'maybe' }, /GRANT_FREE_FOREVER/],
])('the setting %o is refused by name', async (env, message) => {
  await expect(start(env)).rejects.toMatchObject(refusal(message));
});

describe.skipIf(!TEST_DATABASE_URL)('on PostgreSQL', () => {
  async function newDatabase() {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(drop);
    return { DATABASE_URL: url };
  }

  test('codes survive kill -9', async () => expectCodesToSurviveAKill(await newDatabase()));

  test('servers that start together share codes, and one redeem of 50 wins', async () => {
    const env = await newDatabase();
    const servers = await Promise.all([start(env), start(env), start(env)]);
    const code = await newCode(servers[0].url);
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, i) => redeem(servers[1 + (i % 2)].url, code)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(404)]);
  });

  test('a locked table gets a 503 while the app still waits, and costs no code', async () => {
    const env = await newDatabase();
    const { url } = await start(env);
    const code = await newCode(url);
    const unlock = await lockTable(env.DATABASE_URL, 'sync_codes');
    const health = fetch(`${url}/health`, { signal: AbortSignal.timeout(15_000) });
    const answers = await Promise.all([redeem(url, code), health]).finally(unlock);
    expect(answers.map(({ status }) => status)).toEqual([503, 503]);
    expect((await redeem(url, code)).body).toEqual(TRANSFER);
  });

  test('the server outlives its connections, and its health follows the database', async () => {
    const env = await newDatabase();
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    const { url } = await start(env);
    const health = async () => (await fetch(`${url}/health`)).status;
    expect(await health()).toBe(200);

    await runSql(TEST_DATABASE_URL, `alter database ${name} allow_connections false`);
    await runSql(
      TEST_DATABASE_URL,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    expect(await health()).toBe(503);
    await runSql(TEST_DATABASE_URL, `alter database ${name} allow_connections true`);
    expect(await health()).toBe(200);
  });
});
