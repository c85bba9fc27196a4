import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { openPglite, openPostgres } from '../database';
import { syncCodes } from '../schema';
import { favouritesOf, post } from '../testing/http';
import { createScratchDatabase, TEST_DATABASE_URL } from '../testing/postgres';
import { startSyncStandIn } from '../testing/sync-stand-in';

const TRANSFER = { status: 'free_forever', favourites: favouritesOf('278', 'not-in-catalogue') };
const REDEEMED = { status: 200, body: TRANSFER };
const NOT_FOUND = { status: 404, body: { error: 'not_found' } };
const EXPIRED = { status: 410, body: { error: 'expired' } };
const LIMITED = { status: 429, body: { error: 'limited' } };
const WRONG_CODE = 'AAAA-AAAA-AA';

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, i) => call(i)));
const withStatus = (answers, wanted) => answers.filter(({ status }) => status === wanted);
const retryKey = (key) => ({ 'Idempotency-Key': key });
const from = (addresses) => ({ 'X-Forwarded-For': addresses });

async function openScratchPostgres() {
  const { url, drop } = await createScratchDatabase();
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}

describe('on PGlite', () => testTheApi(() => openPglite(new PGlite())));
describe.skipIf(!TEST_DATABASE_URL)('on PostgreSQL', () => testTheApi(openScratchPostgres));

function testTheApi(open) {
  let database;
  beforeAll(async () => {
    database = await open();
  });
  beforeEach(async () => {
    await database.db.delete(syncCodes);
  });
  afterAll(() => database.close());

  const storedText = async () => JSON.stringify(await database.db.select().from(syncCodes));

  async function start(options) {
    const standIn = await startSyncStandIn(database, options);
    const create = (body = TRANSFER, headers) => post(`${standIn.url}/sync-codes`, body, headers);
    return {
      ...standIn,
      create,
      newCode: async (body) => (await create(body)).body.code,
      redeem: (code, headers) => post(`${standIn.url}/sync-codes/redeem`, { code }, headers),
      confirm: (code, headers) => post(`${standIn.url}/sync-codes/confirm`, { code }, headers),
    };
  }

  /** Makes every query fail until the returned function is called, and silences the log. */
  async function breakTheTable() {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    const mend = () => database.db.execute(sql`alter table if exists moved rename to sync_codes`);
    await database.db.execute(sql`alter table sync_codes rename to moved`);
    onTestFinished(async () => {
      log.mockRestore();
      await mend();
    });
    return { log, mend };
  }

  describe('a code', () => {
    test('is ten characters with no look-alikes, and expires in 30 days', async () => {
      const { create } = await start();
      const answers = await times(50, () => create());
      for (const { status, body } of answers) {
        expect(status).toBe(201);
        expect(body.code).toMatch(/^[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{2}$/);
        expect(body.code).not.toMatch(/[BGILOSUZ]/);
        expect(body.expiresAt).toBe('2027-02-05T09:00:00.000Z');
      }
      expect(new Set(answers.map(({ body }) => body.code)).size).toBe(50);
    });

    test('gives its status and favourites once', async () => {
      const { newCode, redeem } = await start();
      const code = await newCode();
      expect(await redeem(WRONG_CODE)).toEqual(NOT_FOUND);
      expect(await redeem(code)).toEqual(REDEEMED);
      expect(await redeem(code)).toEqual(NOT_FOUND);
    });

    test('is accepted in lower case, with spaces, long dashes and a trailing newline', async () => {
      const { newCode, redeem } = await start();
      const pasted = ` ${(await newCode()).toLowerCase().replaceAll('-', ' — ')}\n`;
      expect(await redeem(pasted)).toEqual(REDEEMED);
    });

    test('carries any text in a hill id unchanged', async () => {
      const { newCode, redeem } = await start();
      const transfer = { status: 'free', favourites: favouritesOf("'; --", '\0', '\ud83d', 'ù') };
      expect((await redeem(await newCode(transfer))).body).toEqual(transfer);
    });

    test('has one winner among 50 redeems at the same moment', async () => {
      const { newCode, redeem } = await start();
      const code = await newCode();
      const answers = await times(50, (i) => redeem(code, i % 2 ? retryKey(`phone-${i}`) : {}));
      expect(withStatus(answers, 200)).toEqual([REDEEMED]);
      expect(withStatus(answers, 404)).toHaveLength(49);
    });

    test('works until the end of its 30 days, and answers expired ever after', async () => {
      const { newCode, redeem, clock, sweep } = await start();
      const [inTime, tooLate] = await times(2, () => newCode());
      await clock.advance(30 * DAY_MS - 1);
      await sweep();
      expect(await redeem(inTime)).toEqual(REDEEMED);
      await clock.advance(1);
      expect(await redeem(tooLate)).toEqual(EXPIRED);
      expect(await redeem(inTime)).toEqual(NOT_FOUND);
      await clock.advance(1000 * DAY_MS);
      await sweep();
      expect(await redeem(tooLate)).toEqual(EXPIRED);
    });
  });

  describe('a retry', () => {
    test('with the same key gets the same answer until the code expires', async () => {
      const { newCode, redeem, clock, sweep } = await start();
      const code = await newCode();
      await redeem(code, retryKey('mine'));
      await clock.advance(30 * DAY_MS - 1);
      await sweep();
      expect(await redeem(code, retryKey('mine'))).toEqual(REDEEMED);
      await clock.advance(1);
      expect(await redeem(code, retryKey('mine'))).toEqual(NOT_FOUND);
    });

    test('with another key, an empty one or none is refused', async () => {
      const { newCode, redeem } = await start();
      const [keyed, unkeyed] = await times(2, () => newCode());
      await redeem(keyed, retryKey('mine'));
      await redeem(unkeyed, retryKey(''));
      expect(await redeem(keyed, retryKey('theirs'))).toEqual(NOT_FOUND);
      expect(await redeem(keyed)).toEqual(NOT_FOUND);
      expect(await redeem(unkeyed, retryKey(''))).toEqual(NOT_FOUND);
      expect(await redeem(keyed, retryKey('mine'))).toEqual(REDEEMED);
    });

    test('ends when the winner confirms, which nobody else can do', async () => {
      const { newCode, redeem, confirm, sweep } = await start();
      const code = await newCode();
      const answers = [await confirm(code, retryKey('mine')), await confirm(code)];
      await redeem(code, retryKey('mine'));
      answers.push(await confirm(code, retryKey('theirs')), await confirm(code));
      await sweep();
      expect(await redeem(code, retryKey('mine'))).toEqual(REDEEMED);

      answers.push(await confirm(code, retryKey('mine')), await confirm(WRONG_CODE));
      expect(answers).toEqual(Array(6).fill({ status: 200, body: {} }));
      expect(await storedText()).not.toContain('not-in-catalogue');
      expect(await redeem(code, retryKey('mine'))).toEqual(NOT_FOUND);
      await sweep();
      expect(await storedText()).toBe('[]');
    });

    test('still works when the code expires in between', async () => {
      const { newCode, redeem, clock, sweep } = await start();
      const code = await newCode();
      await clock.advance(30 * DAY_MS - MINUTE_MS);
      await redeem(code, retryKey('mine'));
      await clock.advance(5 * MINUTE_MS);
      await sweep();
      expect(await redeem(code, retryKey('mine'))).toEqual(REDEEMED);
    });
  });

  describe('the database', () => {
    test('holds no code, retry key or field outside the contract', async () => {
      const { newCode, redeem } = await start();
      const code = await newCode({ ...TRANSFER, installId: 'an-install-id' });
      await redeem(code, retryKey('a-retry-key'));
      const stored = await storedText();
      expect(stored).toContain('not-in-catalogue');
      for (const secret of [code, code.replaceAll('-', ''), 'a-retry-key', 'an-install-id']) {
        expect(stored).not.toContain(secret);
      }
    });

    test('keeps favourites only while some phone could still get them', async () => {
      const { newCode, redeem, clock, sweep } = await start();
      const codeFor = (hillId) => newCode({ status: 'free', favourites: favouritesOf(hillId) });
      await redeem(await codeFor('used-with-no-key'));
      await redeem(await codeFor('unconfirmed'), retryKey('mine'));
      await codeFor('never-used');
      const heldHills = async () => [...(await storedText()).matchAll(/"hillId":"(.*?)"/g)];
      await sweep();
      expect((await heldHills()).map(([, id]) => id).sort()).toEqual(['never-used', 'unconfirmed']);
      await clock.advance(30 * DAY_MS);
      await sweep();
      expect(await heldHills()).toEqual([]);
    });

    test('failing gives a 503, and a log line with nothing from the request', async () => {
      const { create } = await start();
      const { log } = await breakTheTable();
      expect(await create()).toEqual({ status: 503, body: { error: 'unavailable' } });
      expect(log.mock.calls).toEqual([
        [expect.stringMatching(/^\S+ POST \/sync-codes failed: 42P01$/)],
      ]);
    });
  });

  describe('a body', () => {
    const manyFavourites = (count) => ({
      status: 'free',
      favourites: favouritesOf(...Array.from({ length: count }, (_, i) => String(10_000 + i))),
    });

    test('may hold 5,000 favourites', async () => {
      const { newCode, redeem } = await start();
      expect((await redeem(await newCode(manyFavourites(5000)))).body).toEqual(
        manyFavourites(5000),
      );
    });

    test.each([
      ['cut short', '{"status": "free", ', /not valid JSON/],
      ['empty', '', /not valid JSON/],
      ['not an object', '[]', /^body: .*expected object/],
      ['of an unknown status', { status: 'gold', favourites: [] }, /^status: .*free_forever/],
      ['with no favourites', { status: 'free' }, /^favourites: /],
      ['with a bad favourite', { status: 'free', favourites: [{}] }, /^favourites\[0\]\.hillId: /],
      ['with 5,001 favourites', manyFavourites(5001), /^favourites: .*5000/],
    ])('%s is refused with the cause', async (_, body, cause) => {
      const { create } = await start();
      expect(await create(body)).toEqual({
        status: 400,
        body: { error: 'bad_request', message: expect.stringMatching(cause) },
      });
      expect(await storedText()).toBe('[]');
    });

    test('may be 512 KB and no more', async () => {
      const { create, redeem } = await start();
      const padded = (bytes) => JSON.stringify(TRANSFER).padEnd(bytes);
      expect((await create(padded(512 * 1024))).status).toBe(201);
      expect((await create(padded(512 * 1024 + 1))).status).toBe(413);
      expect((await redeem('A'.repeat(512 * 1024))).status).toBe(413);
    });
  });

  describe('an address', () => {
    test('gets 60 wrong guesses, even in one burst, and then cannot use up a right code', async () => {
      const { url, newCode, redeem } = await start();
      const code = await newCode();
      expect(withStatus(await times(70, () => redeem(WRONG_CODE)), 404)).toHaveLength(60);
      expect(await redeem(code)).toEqual(LIMITED);
      const { headers } = await fetch(`${url}/sync-codes/redeem`, { method: 'POST' });
      expect(Number(headers.get('Retry-After'))).toBeGreaterThan(800);
      expect(await (await start()).redeem(code)).toEqual(REDEEMED);
    });

    test('is not charged for a right code', async () => {
      const { newCode, redeem } = await start();
      await times(59, () => redeem(WRONG_CODE));
      expect(await redeem(await newCode())).toEqual(REDEEMED);
      expect(await redeem(await newCode())).toEqual(REDEEMED);
    });

    test('is not charged for tries that the database failed', async () => {
      const { create, newCode, redeem } = await start();
      const code = await newCode();
      const { mend } = await breakTheTable();
      await times(130, () => Promise.all([redeem(code), create()]));
      await mend();
      expect(await redeem(code)).toEqual(REDEEMED);
      expect(withStatus(await times(61, () => redeem(WRONG_CODE)), 404)).toHaveLength(60);
      expect(withStatus(await times(61, () => create()), 201)).toHaveLength(59);
    });

    test('may create 60 codes, whatever it says it is forwarding', async () => {
      const { create } = await start();
      const answers = await times(61, (i) => create(TRANSFER, from(`203.0.113.${i}`)));
      expect(withStatus(answers, 429)).toEqual([LIMITED]);
    });

    test('behind a proxy is the one that the proxy added', async () => {
      const { redeem } = await start({ proxyCount: 1 });
      await times(60, (i) => redeem(WRONG_CODE, from(`198.51.100.${i}, 203.0.113.1`)));
      expect(await redeem(WRONG_CODE, from('203.0.113.1'))).toEqual(LIMITED);
      expect(await redeem(WRONG_CODE, from('203.0.113.2'))).toEqual(NOT_FOUND);
    });

    test.each([
      ['203.0.113.1:#', '203.0.113.1'],
      ['[2001:DB8::#]:#', '[2001:db8::1]'],
      ['[::ffff:203.0.113.1]:#', '203.0.113.1'],
      ['2001:db8:0:0:0:0:0:1:#', '2001:db8::203.0.113.1'],
      ['_hidden#', 'unknown'],
    ])('written as %s is the same as %s', async (form, same) => {
      const { redeem } = await start({ proxyCount: 1 });
      await times(60, (i) => redeem(WRONG_CODE, from(form.replaceAll('#', String(4000 + i)))));
      expect(await redeem(WRONG_CODE, from(same))).toEqual(LIMITED);
      expect(await redeem(WRONG_CODE, from('203.0.113.2:4000'))).toEqual(NOT_FOUND);
    });

    test('on IPv6 is its whole /64', async () => {
      const { redeem } = await start({ proxyCount: 1 });
      await times(60, (i) => redeem(WRONG_CODE, from(`2001:db8::${i}`)));
      expect(await redeem(WRONG_CODE, from('2001:db8:0:0:1::1'))).toEqual(LIMITED);
      expect(await redeem(WRONG_CODE, from('2001:db8:0:1::1'))).toEqual(NOT_FOUND);
    });
  });
}
