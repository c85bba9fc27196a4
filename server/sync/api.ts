import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { z } from 'zod';
import { SECOND_MS } from '@/core/calendar/uk-clock';
import {
  CONFIRM_PATH,
  CREATE_PATH,
  REDEEM_PATH,
  redeemRequestSchema,
  type Refusal,
  RETRY_KEY_HEADER,
  transferSchema,
} from '@/core/sync/contract';
import { logFailure } from '../log';
import { clientAddress } from './client-address';
import type { CodeStore } from './code-store';

const MAX_BODY_KB = 512;
// Roomy, since a mobile carrier puts many people behind one address. Durations are in seconds.
const CREATE_LIMIT = { points: 60, duration: 3600 };
const GUESS_LIMIT = { points: 60, duration: 900 };

const REFUSAL_STATUS = { not_found: 404, expired: 410, limited: 429 } as const;
const refuse = (c: Context, error: Refusal): Response => c.json({ error }, REFUSAL_STATUS[error]);

function badRequest(c: Context, message: string): HTTPException {
  return new HTTPException(400, { res: c.json({ error: 'bad_request', message }) });
}

async function readBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  const json: unknown = await c.req.json().catch((error: Error) => {
    throw badRequest(c, `The body is not valid JSON: ${error.message}`);
  });
  const body = schema.safeParse(json);
  if (body.success) return body.data;
  const [fault] = body.error.issues;
  throw badRequest(c, `${z.core.toDotPath(fault?.path ?? []) || 'body'}: ${fault?.message}`);
}

const limitSize = bodyLimit({
  maxSize: MAX_BODY_KB * 1024,
  onError: (c) =>
    c.json({ error: 'too_large', message: `The body is over ${MAX_BODY_KB} KB.` }, 413),
});

export function createSyncApi(codes: CodeStore, proxyCount: number): Hono {
  /** Every try is charged first, so that a burst cannot outrun the limit, then refunded if due. */
  function limit(allowance: typeof GUESS_LIMIT, chargedStatuses: number[]): MiddlewareHandler {
    const limiter = new RateLimiterMemory(allowance);
    return async (c, next) => {
      const address = clientAddress(c, proxyCount);
      await limiter.consume(address).then(next, (spent: RateLimiterRes) => {
        c.header('Retry-After', String(Math.ceil(spent.msBeforeNext / SECOND_MS)));
        c.res = refuse(c, 'limited');
      });
      if (!chargedStatuses.includes(c.res.status)) await limiter.reward(address);
    };
  }

  return new Hono()
    .post(CREATE_PATH, limitSize, limit(CREATE_LIMIT, [201, 400]), async (c) =>
      c.json(await codes.create(await readBody(c, transferSchema)), 201),
    )
    .post(REDEEM_PATH, limitSize, limit(GUESS_LIMIT, [400, 404, 410]), async (c) => {
      const { code } = await readBody(c, redeemRequestSchema);
      const answer = await codes.redeem(code, c.req.header(RETRY_KEY_HEADER));
      return typeof answer === 'string' ? refuse(c, answer) : c.json(answer);
    })
    .post(CONFIRM_PATH, limitSize, async (c) => {
      const { code } = await readBody(c, redeemRequestSchema);
      await codes.confirm(code, c.req.header(RETRY_KEY_HEADER) ?? '');
      // The same for any code and key, so it is no way to try guesses.
      return c.json({});
    })
    .get('/health', async (c) => {
      await codes.ping();
      return c.json({ status: 'ok' });
    })
    .onError((error, c) => {
      if (error instanceof HTTPException) return error.getResponse();
      logFailure(`${c.req.method} ${c.req.path}`, error);
      return c.json({ error: 'unavailable' }, 503);
    });
}
