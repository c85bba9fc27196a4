import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });

/** Phones read this from expo-constants; on the web the server hands it to the page. */
export const appConfigSchema = z.object({
  forecastUrl: httpUrl.default('https://api.open-meteo.com/v1/forecast'),
  forecastApiKey: z.string().optional(),
  /** Calls allowed in each window: Open-Meteo's free tier by default, or null for no limits. */
  forecastLimits: z
    .object({ minute: z.number().min(100), hour: z.number().min(100), day: z.number().min(100) })
    .nullable()
    .default({ minute: 600, hour: 5000, day: 10_000 }),
  syncUrl: httpUrl.optional(),
  mapboxToken: z.string().optional(),
  /** The weather is invented, and every screen says so. */
  demo: z.boolean().default(false),
  grantFreeForever: z.boolean().default(true),
});
export type AppConfig = z.output<typeof appConfigSchema>;

const limitsText = z
  .string()
  .regex(/^\s*(none|\d+\s*,\s*\d+\s*,\s*\d+)\s*$/i, 'Give MINUTE,HOUR,DAY calls, or "none"')
  .transform((text) => {
    const [minute = 0, hour = 0, day = 0] = text.split(',').map(Number);
    return /none/i.test(text) ? null : { minute, hour, day };
  });

const environmentSchema = z
  .object({
    FORECAST_URL: httpUrl,
    FORECAST_API_KEY: z.string().trim(),
    FORECAST_LIMITS: limitsText.pipe(appConfigSchema.shape.forecastLimits.unwrap()),
    SYNC_URL: httpUrl,
    MAPBOX_TOKEN: z.string().trim().startsWith('pk.', 'Give a public token, which starts "pk."'),
    GRANT_FREE_FOREVER: z.stringbool(),
  })
  .partial();

/** Reads the settings that a build or a server is given. An empty variable counts as unset. */
export function appConfigFromEnv(env: Record<string, string | undefined>): AppConfig {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(z.prettifyError(error));
  return appConfigSchema.parse({
    forecastUrl: data.FORECAST_URL,
    forecastApiKey: data.FORECAST_API_KEY,
    forecastLimits: data.FORECAST_LIMITS,
    syncUrl: data.SYNC_URL,
    mapboxToken: data.MAPBOX_TOKEN,
    grantFreeForever: data.GRANT_FREE_FOREVER,
  });
}
