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
