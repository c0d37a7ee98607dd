import {seedSample} from '@dev/sample/index';
import {holdsMember, referencedCollection} from '@domain/audit/fieldKinds';
import {channelTypes} from '@domain/channels/channelTypes';
import {definitionOf} from '@domain/collections';
import {languages} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import {pooledKeys} from '@test/support/pooledWords';
import {testBackend} from '@test/support/testBackend';
import {takeTour} from '@test/support/tour/index';

// The sample has a voice message, and Jest cannot load the decoder, which is an ES module.
jest.mock('@server/features/inbox/media/opusToWav', () => ({opusToWav: async () => null}));

const lacking = (wanted, present) => unique(wanted).filter(each => !present.includes(each));

/** The steps of kind `webhook` reach the first, and the second is a file that only a build has. */
const otherRoutes = [
  'post /hooks/:workspaceId/:channelId',
  'get /chat/:workspaceId/:chatId/widget.js',
];

const unvisitedRoutes = ({router}, steps) =>
  router.stack.flatMap(layer =>
    Object.keys(layer.route?.methods ?? {})
      .filter(method => ['get', 'post'].includes(method))
      .filter(
        method =>
          !steps.some(
            step => step.method === method.toUpperCase() && layer.match(new URL(step.url).pathname),
          ),
      )
      .map(method => `${method} ${layer.route.path}`),
  );

const unworded = (section, keys) =>
  unique(languages.flatMap(language => lacking(keys, pooledKeys(section, language))));

/** People type these, and know them when they see them. */
const typedIds = ['taxId', 'externalId', 'handles'];

function showsRawId(field, value) {
  if (typedIds.includes(field)) {
    return false;
  }
  if (value && typeof value === 'object') {
    return Object.entries(value).some(([key, item]) =>
      showsRawId(Array.isArray(value) ? field : key, item),
    );
  }
  const collection = referencedCollection(field);
  const isNamed = holdsMember(field) || (collection && definitionOf(collection).audit);
  return Boolean(value) && !isNamed && (/Ids?$/.test(field) || /^[A-Za-z0-9]{20,}$/.test(value));
}

test('the tour leaves nothing out, and the app has words for all that it logs', async () => {
  const sample = await seedSample(await testBackend());
  const steps = [];
  await takeTour(sample, (step, take) => {
    steps.push(step);
    return take();
  });

  const {commands, jobKinds, http} = sample.backend.server;
  const taken = (...kinds) => steps.filter(({kind}) => kinds.includes(kind)).map(({name}) => name);
  const entries = await sample.business.list('auditEntries');
  const changes = entries.flatMap(({entity, before, after}) =>
    [before, after].flatMap(values =>
      Object.entries(values ?? {}).map(([field, value]) => ({entity, field, value})),
    ),
  );
  const gaps = {
    commands: lacking(
      commands.map(({name}) => name),
      taken('command'),
    ),
    jobs: lacking(jobKinds, taken('job')),
    channels: lacking(
      channelTypes.map(type => `${type}: new sender`),
      taken('webhook', 'page'),
    ),
    routes: lacking(unvisitedRoutes(http, steps), otherRoutes),
    recordNames: unworded(
      'records',
      entries.map(({entity}) => entity),
    ),
    fieldNames: unworded('fields', [
      ...changes.map(({field}) => field),
      ...entries.flatMap(({withheld}) => withheld),
    ]),
    jobNames: unworded(
      'values',
      jobKinds.map(kind => `failedJobs.${kind.split('.')[0]}`),
    ),
    rawIds: unique(
      changes
        .filter(({field, value}) => showsRawId(field, value))
        .map(({entity, field}) => `${entity}.${field}`),
    ),
  };
  expect(Object.entries(gaps).filter(([, names]) => names.length > 0)).toEqual([]);
}, 240_000);
