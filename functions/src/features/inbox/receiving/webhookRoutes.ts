import type {Router} from 'express';
import {z} from 'zod';
import {recordId} from '@domain/kernel/fields';
import {credentialsId, providerOf, webhookSetupOf} from '@server/core/channels/channelAccess';
import type {FeatureHost} from '@server/core/Feature';
import {rawBodyOf} from '@server/core/http/rawBody';
import {readSecret} from '@server/core/secrets/storedSecrets';
import {isSameSecret} from '@server/core/secrets/Vault';
import type {Database} from '@server/core/store/Database';
import {automatic} from '@server/core/store/Unit';
import {applyEvents} from './applyEvents';

const path = '/hooks/:workspaceId/:channelId';
/** Meta's largest batch is 3 MB. */
const mostBytes = 4 * 1024 * 1024;

const hookAddress = z.object({workspaceId: recordId, channelId: recordId});
const handshake = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

export function webhookRoutes(router: Router, {database, features}: FeatureHost) {
  const {services} = database;

  router.get(path, ({params, query}, response) => {
    const {data} = handshake.safeParse(query);
    const {verifyToken} = webhookSetupOf(services, params.workspaceId, params.channelId);
    if (data && isSameSecret(data['hub.verify_token'], verifyToken)) {
      response.type('text/plain').send(data['hub.challenge']);
    } else {
      response.sendStatus(403);
    }
  });

  router.post(path, async (request, response) => {
    const rawBody = rawBodyOf(request);
    if (rawBody.length > mostBytes) {
      return response.sendStatus(413);
    }
    const target = await findTarget(database, request.params);
    if (!target) {
      return response.sendStatus(404);
    }
    const {workspace, channel, credentials} = target;
    const provider = providerOf(services, channel.type);
    if (
      !provider.isAuthentic(
        {rawBody, header: name => request.get(name)},
        credentials,
        webhookSetupOf(services, workspace.id, channel.id),
      )
    ) {
      return response.sendStatus(401);
    }
    // A failure to store becomes a 500, which makes the provider deliver the batch again.
    await applyEvents(
      database.scope(workspace, automatic('customer')),
      features,
      channel,
      provider.readEvents(request.body, channel),
    );
    const answer = provider.answerTo?.(request.body);
    return answer ? response.json(answer) : response.sendStatus(200);
  });
}

async function findTarget(database: Database, params: unknown) {
  const {data: address} = hookAddress.safeParse(params);
  if (!address) {
    return null;
  }
  const {workspaceId, channelId} = address;
  const store = database.peek(workspaceId);
  const [workspace, channel, credentials] = await Promise.all([
    store.workspaces.get(workspaceId),
    store.channels.get(channelId),
    readSecret(
      {store, services: database.services, workspace: {id: workspaceId}},
      credentialsId(channelId),
    ),
  ]);
  return workspace?.deletedAt === null && channel && credentials
    ? {workspace, channel, credentials}
    : null;
}
