import type {Request, Router} from 'express';
import {z} from 'zod';
import {recordId} from '@domain/kernel/fields';
import {providerOf, webhookSetupOf} from '@server/core/channels/channelAccess';
import type {FeatureHost} from '@server/core/Feature';
import {rawBodyOf} from '@server/core/http/rawBody';
import {isSameSecret} from '@server/core/secrets/Vault';
import type {Scope} from '@server/core/store/Unit';
import {applyEvents} from './applyEvents';
import {HookTargets, type Target} from './HookTargets';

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
  const targets = new HookTargets(database);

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
    if (rawBodyOf(request).length > mostBytes) {
      return response.sendStatus(413);
    }
    const {data: address} = hookAddress.safeParse(request.params);
    const {status, answer} = (address &&
      (await targets.workOn(address, (target, scope) => receive(request, target, scope)))) ?? {
      status: 404,
    };
    return answer ? response.json(answer) : response.sendStatus(status);
  });

  async function receive(
    request: Request,
    {workspace, channel, credentials}: Target,
    scope: Scope,
  ): Promise<{status: number; answer?: unknown}> {
    const provider = providerOf(services, channel.type);
    const proof = {rawBody: rawBodyOf(request), header: (name: string) => request.get(name)};
    if (
      !provider.isAuthentic(proof, credentials, webhookSetupOf(services, workspace.id, channel.id))
    ) {
      return {status: 401};
    }
    // A failure to store becomes a 500, which makes the provider deliver the batch again.
    await applyEvents(scope, features, channel, provider.readEvents(request.body, channel));
    return {status: 200, answer: provider.answerTo?.(request.body)};
  }
}
