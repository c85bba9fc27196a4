import { z } from 'zod';
import { parseJson } from '@/core/parsing';
import type { FetchFailure, QuotaWindow } from '../forecast-source';

const BAD_REQUEST = 400;
const TOO_MANY_REQUESTS = 429;
const NETWORK_SIGN_IN_REQUIRED = 511;

const errorSchema = z.object({ reason: z.string() });

/** A 429 has no Retry-After header: only its wording says which limit was reached. */
function limitNamedIn(reason: string): QuotaWindow | 'concurrent' {
  if (/daily/i.test(reason)) return 'day';
  if (/hourly/i.test(reason)) return 'hour';
  return /concurrent/i.test(reason) ? 'concurrent' : 'minute';
}

/** Empty when the body is not Open-Meteo's own, such as a gateway's error page. */
const reasonIn = (text: string): string => parseJson(errorSchema, text)?.reason ?? '';

export function readErrorResponse(status: number, text: string): FetchFailure {
  if (status === NETWORK_SIGN_IN_REQUIRED) return { kind: 'intercepted' };
  const reason = reasonIn(text);
  if (status === TOO_MANY_REQUESTS) return { kind: 'limit', window: limitNamedIn(reason) };
  // A wrong key is a 400 too, but no choice of hills would mend it.
  if (status === BAD_REQUEST && reason && !/API key/i.test(reason)) {
    return { kind: 'rejected', reason };
  }
  return { kind: 'service', status };
}
