import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { PAGE_REVISION_SLOT } from '../../server/page-slots';

const SOURCES = [
  'src',
  'assets',
  'public',
  'tools/build',
  'server/page-slots.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
const TEST_FILE = /\.test\.tsx?$|[\\/](testing|fixtures)[\\/]/;
const COMPRESSIBLE_FILE = /\.(m?js|css|ttf)$/;
const MAP_WORKER = 'maplibre-gl-worker.mjs';
// Brotli's best, 11, takes several seconds longer.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

// Expo would bake our own settings, API keys among them, into an export that has to suit every
// deployment, so it is given none.
const EXPO_ENV: NodeJS.ProcessEnv = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: process.env.TMPDIR,
  NODE_ENV: 'production',
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
};

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];

export function webSourcesHash(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesIn)) {
    if (!TEST_FILE.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function runExpoExport(folder: string): void {
  const args = ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', folder];
  execFileSync(process.execPath, args, {
    env: EXPO_ENV,
    // Progress goes to stderr, since `npm pack` prints its result on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

async function writeServiceWorker(folder: string): Promise<void> {
  // Loaded here, since it takes a second that an up-to-date build need not spend.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Replaces a default that would skip the fonts, which Expo puts under assets/node_modules.
    globIgnores: ['index.html', 'metadata.json'],
    additionalManifestEntries: [{ url: 'index.html', revision: PAGE_REVISION_SLOT }],
    // Their names hold a hash, so the copies that the page has just loaded will do.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(health|v1\/)/],
    importScripts: ['keep-replaced-scripts.js'],
    // Reached only by a script that this build lacks.
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: { cacheName: 'replaced-scripts' },
      },
    ],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline. ${warnings.join(' ')}`);
}

function precompress(folder: string): void {
  for (const file of filesIn(folder).filter((path) => COMPRESSIBLE_FILE.test(path))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

export async function exportWeb(folder: string): Promise<void> {
  runExpoExport(folder);
  copyFileSync(join('node_modules/maplibre-gl/dist', MAP_WORKER), join(folder, MAP_WORKER));
  await writeServiceWorker(folder);
  precompress(folder);
}
