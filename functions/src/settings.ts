import {z} from 'zod';

const address = z.url().transform(url => url.replace(/\/+$/, ''));

/** A deployment's settings, by the names of their environment variables. */
const settingsSchema = z.object({
  PUBLIC_URL: address,
  DEPLOYMENT_KEY: z.string().min(32),
  META_GRAPH_URL: address.default('https://graph.facebook.com/v25.0'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting that is missing or wrong, and none of their values. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new Error(
      `Missing or invalid settings: ${parsed.error.issues.map(issue => issue.path.join('.')).join(', ')}`,
    );
  }
  return parsed.data;
}
