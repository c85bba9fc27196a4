import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { openPglite } from './database';
import { favouritesOf, post } from './testing/http';
import { startSyncStandIn } from './testing/sync-stand-in';

const REDEEMED = { status: 200, body: { status: 'free_forever', favourites: favouritesOf('278') } };

test('the codes of release 1.0.0 are redeemed by the requests that its app sends', async () => {
  const engine = new PGlite();
  await engine.exec(readFileSync('server/fixtures/database-v1.sql', 'utf8'));
  const database = await openPglite(engine);
  onTestFinished(database.close);
  const { url, sweep } = await startSyncStandIn(database);
  await sweep();
  const redeem = (code, key) =>
    post(`${url}/sync-codes/redeem`, { code }, { 'Idempotency-Key': key });

  const [unused, used] = ['XXPQ96VC6A', 'DVFEXR2MW6'];
  expect(await redeem(unused, 'Uakgb_J5m9g-0JDMbcJqL')).toEqual(REDEEMED);
  expect((await redeem(used, 'Uakgb_J5m9g-0JDMbcJqL')).status).toBe(404);
  expect(await redeem(used, 'V1StGXR8_Z5jdHi6B-myT')).toEqual(REDEEMED);
});
