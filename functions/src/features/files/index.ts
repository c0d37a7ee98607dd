import cors from 'cors';
import type {Request, Router} from 'express';
import {z} from 'zod';
import {issueFilePass} from '@domain/files/commands';
import {filePurposes, type FilePurpose} from '@domain/files/records';
import {requireUploadable} from '@domain/files/uploadRules';
import {recordId, requiredText} from '@domain/kernel/fields';
import {Refusal} from '@domain/kernel/Refusal';
import {parseOrRefuse} from '@domain/kernel/refusalFromIssue';
import {hours} from '@domain/time/durations';
import {admit, requirePermission} from '@server/core/commands/admit';
import {handleInSteps} from '@server/core/commands/handle';
import type {Feature, FeatureHost} from '@server/core/Feature';
import {removeFileJob} from '@server/core/files/fileLifetime';
import {fileLinks} from '@server/core/files/fileLinks';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound} from '@server/core/http/publicPage';
import {rawBodyOf} from '@server/core/http/rawBody';
import {signedLinks} from '@server/core/http/signedLinks';
import {automatic} from '@server/core/store/Unit';
import {serveFile} from './serveFile';

const passes = signedLinks<{uid: string}>('pass');
const passLifetime = hours(12);

const upload = z.object({
  purpose: z.enum(Object.keys(filePurposes) as FilePurpose[]),
  name: requiredText(255),
  mimeType: z.string().max(255),
});

const issuePass = handleInSteps(issueFilePass, async steps => {
  const expiresAt = steps.services.clock() + passLifetime;
  return {pass: passes.tokenFor(steps, {uid: steps.actor.uid}, expiresAt), expiresAt};
});

function routes(router: Router, {database}: FeatureHost) {
  /** A pass only names a member: what they may do is looked up on each request. */
  function admitBearer({query}: Request) {
    const claims = passes.read(database, String(query.pass));
    if (!claims) {
      throw new Refusal('signed-out');
    }
    return admit(database, claims.subject.uid, claims.workspaceId, 'member');
  }

  router.use(['/files', '/file', '/logos'], cors(), limitRate(3000));

  router.post('/files', async (request, response) => {
    const scope = await admitBearer(request);
    const file = parseOrRefuse(upload, request.query);
    const {uploaders} = filePurposes[file.purpose];
    if (!uploaders) {
      throw new Refusal('forbidden');
    }
    requirePermission(scope.actor, uploaders);
    const content = rawBodyOf(request);
    requireUploadable(file.purpose, {size: content.length, mimeType: file.mimeType});
    response.json(await database.services.files.save(scope, {...file, content}));
  });

  router.get('/files/:fileId', async (request, response) => {
    const scope = await admitBearer(request);
    const file = await scope.batch(({store}) =>
      store.files.require(parseOrRefuse(recordId, request.params.fileId)),
    );
    if (
      filePurposes[file.purpose].readers?.every(
        permission => !scope.actor.permissions.includes(permission),
      )
    ) {
      throw new Refusal('forbidden');
    }
    await serveFile(response, scope, file, request.query.size);
  });

  router.get(fileLinks.path, async ({params, query}, response) => {
    const link = await fileLinks.open(database, params.token);
    const file = await link?.scope.batch(({store}) => store.files.get(link.subject));
    await (link && file
      ? serveFile(response, link.scope, file, query.size)
      : sendNotFound(response));
  });

  router.get('/logos/:workspaceId/:fileId', async ({params: {workspaceId, fileId}}, response) => {
    const scope = await database.open(workspaceId, automatic('customer'));
    const file =
      scope?.workspace.logoFileId === fileId &&
      (await scope.batch(({store}) => store.files.get(fileId)));
    await (scope && file ? serveFile(response, scope, file, 'thumbnail') : sendNotFound(response));
  });
}

export const filesFeature: Feature = {
  name: 'files',
  commands: [issuePass],
  jobs: [removeFileJob],
  routes,
};
