import {z} from 'zod';

const filled = z.string().min(1);

/** `deployment.json`: the public identifiers of one deployment. */
const deploymentSchema = z.object({
  firebase: z.object({apiKey: filled, projectId: filled, appId: filled}),
  region: filled,
  publicUrl: filled.regex(/^https:\/\/[^/]+$/),
  google: z.object({webClientId: filled, iosClientId: filled}),
  apple: z.object({serviceId: filled}),
});

export type Deployment = z.infer<typeof deploymentSchema>;

export function readDeployment(settings: unknown): Deployment {
  const parsed = deploymentSchema.safeParse(settings);
  if (!parsed.success) {
    const names = new Set(parsed.error.issues.map(issue => issue.path.join('.')));
    throw new Error(`Missing or invalid in deployment.json: ${[...names].join(', ')}`);
  }
  return parsed.data;
}
