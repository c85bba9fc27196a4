import { Command, InvalidArgumentError, Option } from 'commander';
import envPaths from 'env-paths';
import { z } from 'zod';
import { description, version } from '../package.json';

export interface Options {
  port: number;
  host: string;
  demo: boolean;
  dataDir: string;
  databaseUrl?: string;
  trustProxy: number;
}

const wholeNumber = (min: number, max: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
};

function onUnlessFalse(text: string): boolean {
  const { data } = z.stringbool().safeParse(text.trim() || 'true');
  if (data === undefined) throw new InvalidArgumentError('Give true or false.');
  return data;
}

// A blank HOST would otherwise mean every network, and a blank DATA_DIR the working folder.
const textOr = (fallback: string) => (text: string) => text.trim() || fallback;

const LOOPBACK = '127.0.0.1';
const USER_DATA_DIR = envPaths('hill-weather', { suffix: '' }).data;

const OPTIONS = [
  new Option('--port <number>', 'port of the app; the demo takes the next')
    .env('PORT')
    .argParser(wholeNumber(1, 65_534))
    .default(4170),
  new Option('--host <address>', 'address to listen on')
    .env('HOST')
    .argParser(textOr(LOOPBACK))
    .default(LOOPBACK),
  new Option('--demo <true|false>', 'also serve the demo, on invented weather')
    .env('DEMO')
    .argParser(onUnlessFalse)
    .default(true),
  new Option('--no-demo', 'the same as --demo false'),
  new Option('--data-dir <folder>', 'folder of the embedded database')
    .env('DATA_DIR')
    .argParser(textOr(USER_DATA_DIR))
    .default(USER_DATA_DIR),
  new Option('--database-url <url>', 'use this PostgreSQL database instead').env('DATABASE_URL'),
  new Option('--trust-proxy <count>', 'number of proxies in front that set X-Forwarded-For')
    .env('TRUST_PROXY')
    .argParser(wholeNumber(0, 10))
    .default(0),
];

/** Reads the command line and the environment. Exits for --help, --version or a bad value. */
export function readOptions(): Options {
  const command = new Command('hill-weather')
    .description(`${description} Serves the web app, its demo and the sync API.`)
    .version(version);
  for (const option of OPTIONS) command.addOption(option);
  return command.parse().opts<Options>();
}
