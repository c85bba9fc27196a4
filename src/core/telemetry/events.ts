/**
 * Everything that can be recorded. A field takes one of the values listed and nothing else, so no
 * event has room for a place, a hill, a date or anything typed. Events, fields and values are only
 * ever added: a stored event that the registry no longer lists is dropped.
 */

import { AGES, LONG_WAITS, namesOf, RESULT_COUNTS, WAITS } from './buckets';

export const EVENTS = {
  app_launched: { purpose: 'The app was started.', fields: {} },
  app_switched: {
    purpose: 'The app was left or returned to, which tells one visit from the next.',
    fields: { inForeground: [true, false] },
  },
  screen_viewed: {
    purpose: 'Which screens get used.',
    fields: {
      screen: [
        'explore',
        'favourites',
        'search',
        'settings',
        'hill',
        'usage_data',
        'safety',
        'credits',
        'create_code',
        'enter_code',
        'other',
      ],
    },
  },
  day_chosen: {
    purpose: 'Which day buttons get used. Never the date.',
    fields: { day: ['today', 'tomorrow', 'weekend', 'date'] },
  },
  filter_changed: {
    purpose: 'Which filters get used. Never what they were set to.',
    fields: {
      filter: ['classification', 'area', 'height', 'min_score', 'hide_technical', 'cleared'],
    },
  },
  view_changed: {
    purpose: 'Whether the list or the map was chosen.',
    fields: { mode: ['list', 'map'] },
  },
  search_made: {
    purpose: 'Roughly how many hills a search found. Never what was typed.',
    fields: { results: namesOf(RESULT_COUNTS) },
  },
  hill_opened: {
    purpose: 'Where in the app a hill was opened from. Never which hill.',
    fields: { from: ['list', 'map', 'favourites', 'search', 'link'] },
  },
  favourite_changed: {
    purpose: 'How favourites get used. Never which hill.',
    fields: { change: ['added', 'removed', 'reordered'] },
  },
  link_opened: {
    purpose: 'Which kinds of link get used, and whether they open. Never the address.',
    fields: {
      kind: [
        'route_guide',
        'map_route',
        'mountain_forecast',
        'avalanche',
        'directions',
        'credit',
        'hill_bagging_page',
        'walklakes_page',
      ],
      outcome: ['opened', 'offline', 'failed'],
    },
  },
  near_me_answered: {
    purpose: 'Whether Near me found a position. Never the position, or any distance.',
    fields: { outcome: ['found', 'refused', 'unavailable'] },
  },
  forecast_batch: {
    purpose: 'Whether forecasts are loading, noted each time that changes.',
    fields: {
      outcome: [
        'ok',
        'unreachable',
        'intercepted',
        'limit',
        'rejected',
        'service',
        'malformed',
        'wrong-date',
      ],
    },
  },
  visit_began: {
    purpose: 'Roughly how old the newest saved forecast was when a visit began.',
    fields: { cache_age: ['none', ...namesOf(AGES)] },
  },
  first_ranking: {
    purpose: 'Roughly how long the first scores took to appear.',
    fields: { wait: namesOf(WAITS) },
  },
  ranking_current: {
    purpose:
      'Roughly how long a visit waited for an up-to-date ranking, or that it moved on first.',
    fields: { wait: [...namesOf(LONG_WAITS), 'left first'] },
  },
  sync_finished: {
    purpose: 'Whether making or entering a sync code worked. Never the code.',
    fields: {
      call: ['create', 'redeem'],
      outcome: ['ok', 'not_found', 'expired', 'limited', 'unreachable', 'unsaved'],
    },
  },
} as const satisfies Record<string, EventSpec>;

interface EventSpec {
  purpose: string;
  fields: Record<string, readonly (string | boolean)[]>;
}

type EventName = keyof typeof EVENTS;

type OneOfEach<Fields> = {
  -readonly [Field in keyof Fields]: Fields[Field] extends readonly (infer Value)[] ? Value : never;
};

export type UsageEvent<Name extends EventName = EventName> = {
  [Each in Name]: { name: Each } & OneOfEach<(typeof EVENTS)[Each]['fields']>;
}[Name];

const SPECS = new Map<unknown, EventSpec>(Object.entries(EVENTS));

/** A known name, and listed values alone. Fields that were added after it was logged may be missing. */
export function isLoggedEvent(candidate: unknown): candidate is UsageEvent {
  const { name, ...values } = { ...(candidate as Record<string, string | boolean>) };
  const fields = SPECS.get(name)?.fields;
  return (
    fields !== undefined &&
    Object.entries(values).every(
      ([field, value]) => Object.hasOwn(fields, field) && fields[field]?.includes(value),
    )
  );
}

/** The types' rule again at run time: a logged event that has every one of its fields. */
export const isUsageEvent = (candidate: unknown): candidate is UsageEvent =>
  isLoggedEvent(candidate) &&
  Object.keys(EVENTS[candidate.name].fields).every((field) => field in candidate);
