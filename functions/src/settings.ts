import {z} from 'zod';

const address = z.url().transform(url => url.replace(/\/+$/, ''));
const count = z.coerce.number().int().positive();

/** A deployment's settings, by the names of their environment variables. */
const settingsSchema = z.object({
  PUBLIC_URL: address,
  DEPLOYMENT_KEY: z.string().min(32),
  META_GRAPH_URL: address.default('https://graph.facebook.com/v25.0'),
  INSTAGRAM_GRAPH_URL: address.default('https://graph.instagram.com/v25.0'),
  TELEGRAM_URL: address.default('https://api.telegram.org'),

  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.email().optional(),
  /** What a business adds to its SPF record for the mail server, such as `include:mail.example`. */
  MAIL_SPF_MECHANISM: z.string().optional(),
  MAIL_DAILY_CAP: count.default(10_000),

  AI_URL: address.optional(),
  AI_API_KEY: z.string().optional(),
  AI_CHAT_MODEL: z.string().optional(),
  AI_TRANSCRIPTION_MODEL: z.string().optional(),
  AI_TIMEOUT_SECONDS: count.default(60),
  AI_DAILY_CAP: count.default(2000),

  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_CONSENT_URL: address.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_OAUTH_URL: address.default('https://oauth2.googleapis.com'),
  GOOGLE_API_URL: address.default('https://www.googleapis.com'),

  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().default('app.hilanda'),
  APPLE_SERVICE_ID: z.string().optional(),
  APPLE_URL: address.default('https://appleid.apple.com'),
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
