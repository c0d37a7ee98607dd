import type {Request, RequestHandler, Response, Router} from 'express';
import {recordId} from '@domain/kernel/fields';
import {knowledgeLimits} from '@domain/knowledge/records';
import type {FeatureHost} from '@server/core/Feature';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound} from '@server/core/http/publicPage';
import type {Database} from '@server/core/store/Database';
import {automatic} from '@server/core/store/Unit';
import {libraryOf} from '../Library';
import {HelpCentre} from './HelpCentre';

const root = '/help/:slug';
const perMinute = {pages: 300, searches: 60};

async function openCentre(
  database: Database,
  slug: unknown,
  response: Response,
): Promise<HelpCentre | null> {
  const id = recordId.safeParse(slug).data?.toLowerCase();
  const address = id ? await database.peek().helpAddresses.get(id) : null;
  const scope = address && (await database.open(address.workspaceId, automatic('customer')));
  if (!scope) {
    return null;
  }
  const [library, chats] = await Promise.all([
    libraryOf(scope),
    scope.batch(({store}) => store.channels.find({where: {type: 'webchat'}})),
  ]);
  return (
    library &&
    new HelpCentre(
      response,
      scope,
      library,
      chats.find(({status}) => status === 'connected'),
    )
  );
}

export function helpCentreRoutes(router: Router, {database}: FeatureHost) {
  const page =
    (show: (centre: HelpCentre, request: Request) => Promise<void>): RequestHandler =>
    async (request, response) => {
      const centre = await openCentre(database, request.params.slug, response);
      await (centre ? show(centre, request) : sendNotFound(response));
    };

  router.use('/help', limitRate(perMinute.pages));
  router.get(
    root,
    page(centre => centre.showHome()),
  );
  router.get(
    `${root}/search`,
    limitRate(perMinute.searches),
    page((centre, {query}) =>
      centre.showResults(
        String(query.q ?? '')
          .trim()
          .slice(0, knowledgeLimits.question),
      ),
    ),
  );
  router.get(
    `${root}/category`,
    page((centre, {query}) => centre.showCategory(String(query.name ?? ''))),
  );
  router.get(
    `${root}/articles/:articleId{/:title}`,
    page((centre, {params}) => centre.showArticle(String(params.articleId))),
  );
  router.get(
    `${root}/sitemap.xml`,
    page(centre => centre.showSitemap()),
  );
}
