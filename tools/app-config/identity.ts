import { z } from 'zod';

const schema = z.object({
  // Android refuses a hyphen, and iOS an underscore.
  APP_ID: z
    .string()
    .trim()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Give letters and digits, like com.example.hills')
    .default('app.hillweather.forecast'),
  EAS_PROJECT_ID: z.string().trim().pipe(z.guid('Give the id that `eas init` printed')).optional(),
});

/** Whose app this is, to the stores and to EAS. An empty variable counts as unset. */
export function identityFromEnv(env: NodeJS.ProcessEnv): { appId: string; easProjectId?: string } {
  const { data, error } = schema.safeParse({
    APP_ID: env.APP_ID || undefined,
    EAS_PROJECT_ID: env.EAS_PROJECT_ID || undefined,
  });
  if (error) throw new Error(z.prettifyError(error));
  return { appId: data.APP_ID, easProjectId: data.EAS_PROJECT_ID };
}
