import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { checkLinks } from './check';
import { outsideLinks } from './links';
import { reportLinks } from './report';

/** A site on loopback. /404 answers 404, /to/PATH redirects, and /silent never answers. */
async function startSite() {
  const asked = [];
  const server = createServer(({ url }, response) => {
    asked.push({ url, atMs: performance.now() });
    if (url.startsWith('/to/')) response.writeHead(301, { location: url.slice(3) }).end();
    else if (url !== '/silent')
      response.writeHead(Number(/^\/(\d{3})/.exec(url)?.[1] ?? 200)).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const host = `127.0.0.1:${server.address().port}`;
  const links = (...paths) =>
    paths.map((path) => ({ url: `http://${host}${path}`, from: 'Tryfan' }));
  return { host, asked, links };
}

const check = async (links, options = {}) =>
  reportLinks(
    await checkLinks(links, { linksASite: Infinity, pauseMs: 0, timeoutMs: 30_000, ...options }),
  );

test('lists the dead links apart from those that only turned us away', async () => {
  const { host, links } = await startSite();
  expect(await check(links('/', '/to/walk', '/404', '/403', '/to/410', '/to/'))).toEqual({
    passed: false,
    lines: [
      `${host}: 6 of 6 tried, 2 alive`,
      '',
      'Dead:',
      `  http://${host}/404 (Tryfan): HTTP 404`,
      `  http://${host}/to/410 (Tryfan): HTTP 410`,
      `  http://${host}/to/ (Tryfan): sent to the home page`,
      '',
      'No clear answer, so try these in a browser:',
      `  http://${host}/403 (Tryfan): HTTP 403`,
    ],
  });
});

test('samples each site across its links, with a pause between requests', async () => {
  const [large, small] = [await startSite(), await startSite()];
  const links = [
    ...large.links(...[...'abcdefghi'].map((name) => `/${name}`)),
    ...small.links('/z'),
  ];
  expect((await check(links, { linksASite: 3, pauseMs: 50 })).passed).toBe(true);
  expect(large.asked.map(({ url }) => url)).toEqual(['/a', '/d', '/g']);
  expect(large.asked[2].atMs - large.asked[0].atMs).toBeGreaterThan(90);
  expect(small.asked).toHaveLength(1);
});

test('leaves a site that says to slow down, or that keeps failing', async () => {
  const [busy, broken] = [await startSite(), await startSite()];
  const { lines } = await check([
    ...busy.links('/a', '/429', '/b'),
    ...broken.links('/500', '/502', '/503', '/a'),
  ]);
  expect(lines.slice(0, 2)).toEqual([
    `${busy.host}: 2 of 3 tried, 1 alive`,
    `${broken.host}: 3 of 4 tried, 0 alive`,
  ]);
});

test('does not pass when nothing answers', async () => {
  const { links } = await startSite();
  const { passed, lines } = await check(links('/silent'), { timeoutMs: 50 });
  expect(passed).toBe(false);
  expect(lines.join('\n')).toMatch(/timeout[^]*Is this machine online/);
});

test('knows every kind of link that the app opens, each once', () => {
  const urls = outsideLinks().map(({ url }) => url);
  expect(new Set(urls).size).toBe(urls.length);
  expect([...new Set(urls.map((url) => new URL(url).host))]).toEqual(
    expect.arrayContaining([
      'www.walkhighlands.co.uk',
      'www.hill-bagging.co.uk',
      'explore.osmaps.com',
      'opentopomap.org',
      'www.mwis.org.uk',
      'www.sais.gov.uk',
      'maps.apple.com',
      'www.google.com',
      'open-meteo.com',
    ]),
  );
});
