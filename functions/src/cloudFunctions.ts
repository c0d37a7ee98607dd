import {onDocumentCreated} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type {GlobalOptions} from 'firebase-functions/options';
import {onSchedule} from 'firebase-functions/scheduler';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import type {Caller} from './core/commands/handle';
import {reasonOf} from './core/services';
import type {Server} from './server';

const statusOfRefusal: Record<string, FunctionsErrorCode> = {
  'signed-out': 'unauthenticated',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
  'too-many-attempts': 'resource-exhausted',
};

const callerOf = ({auth}: CallableRequest<unknown>): Caller | null =>
  auth
    ? {
        uid: auth.uid,
        email: auth.token.email ?? '',
        emailVerified: auth.token.email_verified === true,
        signedInAt: seconds(auth.token.auth_time),
      }
    : null;

/** The four deployed functions. The server is built on first use, when secrets can be read. */
export function cloudFunctions(
  buildServer: () => Server,
  options: Pick<GlobalOptions, 'secrets' | 'region'> = {},
) {
  let built: Server | undefined;
  const server = () => (built ??= buildServer());
  const worker = {...options, memory: '512MiB', timeoutSeconds: 540} as const;

  return {
    commands: onCall(worker, async (request: CallableRequest<unknown>) => {
      const {runCommand, database} = server();
      try {
        return await runCommand(callerOf(request), request.data);
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError(
            statusOfRefusal[error.code] ?? 'failed-precondition',
            error.code,
            error.details,
          );
        }
        database.services.log.error('command failed', {
          uid: request.auth?.uid,
          reason: reasonOf(error),
        });
        throw new HttpsError('internal', 'server-error', new Refusal('server-error').details);
      }
    }),

    http: onRequest({...options, memory: '512MiB'}, (request, response) => {
      server().http(request, response);
    }),

    newJob: onDocumentCreated(
      {...worker, document: 'workspaces/{workspaceId}/jobs/{jobId}'},
      ({params, data}) =>
        server().jobs.runNewJob(params.workspaceId, params.jobId, Number(data?.get('dueAt'))),
    ),

    dueJobs: onSchedule({...worker, schedule: 'every 1 minutes'}, () =>
      server().jobs.runSchedule(),
    ),
  };
}
