/** Runs the built server as a user would, in a process of its own. */

import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the range that the system hands out, where any connection could take a port before we do. */
const PORTS = { from: 20_000, below: 32_000 };

/** The first of two ports in a row that are free on loopback. */
export async function freePortPair(): Promise<number> {
  const port = randomInt(PORTS.from, PORTS.below);
  const servers = [port, port + 1].map((each) => createServer().listen(each, '127.0.0.1'));
  const areFree = await Promise.all(
    servers.map((server) => once(server, 'listening').then(Boolean, () => false)),
  );
  await Promise.all(servers.map((server) => new Promise((done) => server.close(done))));
  return areFree.every(Boolean) ? port : freePortPair();
}

export interface Program {
  pid: number | undefined;
  url: string;
  demoUrl: string;
  /** Everything printed so far. */
  output(): string;
  signal(signal: NodeJS.Signals): void;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Resolves once the server is ready, and rejects with what it printed if it ends instead. */
export async function startProgram(
  path: string,
  env: Record<string, string>,
  args: string[] = [],
): Promise<Program> {
  const port = Number(env.PORT ?? (await freePortPair()));
  // None of the developer's own settings, such as DATABASE_URL, reaches it.
  const child = spawn(process.execPath, [path, ...args], {
    env: { NODE_ENV: 'test', ...env, PORT: String(port) },
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    const record = (text: Buffer): void => {
      output += text;
      if (output.includes('Sync codes are kept')) resolve();
    };
    child.stdout.on('data', record);
    child.stderr.on('data', record);
    closed.then(([exitCode]) => reject(Object.assign(new Error(output), { exitCode })));
  });
  return {
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    demoUrl: `http://127.0.0.1:${port + 1}`,
    output: () => output,
    signal: (signal) => void child.kill(signal),
    async stop(signal) {
      child.kill(signal);
      await closed;
    },
  };
}
