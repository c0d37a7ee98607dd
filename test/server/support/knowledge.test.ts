import {deleteArticle, saveArticle, searchKnowledge} from '@domain/knowledge/commands';
import {testBackend} from '@test/support/testBackend';

const returns = {
  title: 'Returns <b>& more</b>',
  body: 'Return anything in **30 days**. <script>run()</script> ![x](https://elsewhere.test/x.png)',
  category: 'Orders',
  visibility: 'public',
};
const margins = {
  title: 'Secret margins',
  body: 'Returns cost us a secret amount.',
  category: 'Secret',
};

async function helpCentre() {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  const [open, hidden] = [
    await business.run(saveArticle, returns),
    await business.run(saveArticle, margins),
  ];
  const get = (path = '') => fetch(`${backend.addresses.publicUrl}/help/test-shop${path}`);
  return {backend, business, open, hidden, get, read: async (path?) => (await get(path)).text()};
}

test('public pages are cacheable, keep markup as text, and show nothing internal', async () => {
  const {business, open, hidden, get, read} = await helpCentre();
  const paths = [
    '',
    '/search?q=returns"><script>',
    '/category?name=Orders',
    `/articles/${open.articleId}/old-title`,
    '/sitemap.xml',
  ];
  for (const path of paths) {
    expect((await get(path)).headers.get('Cache-Control')).toBe('public, max-age=60');
    expect(await read(path)).toContain(open.articleId);
    expect(await read(path)).not.toMatch(/secret|<script|<b>|<img/i);
  }
  expect(await read(paths[3])).toContain('<strong>30 days</strong>');
  for (const path of [`/articles/${hidden.articleId}`, '/category?name=Secret', '-unknown']) {
    expect((await get(path)).status).toBe(404);
  }
  expect(await business.run(searchKnowledge, {question: 'returns'})).toHaveLength(2);
  expect(
    await business.run(searchKnowledge, {question: 'returns', onlyPublic: true}),
  ).toMatchObject([{id: open.articleId}]);
});

test('an article made internal, and then a deleted workspace, are gone at once', async () => {
  const {business, open, get, read} = await helpCentre();
  expect(await read('/search?q=return')).toContain(open.articleId);
  await business.run(saveArticle, {...returns, ...open, visibility: 'internal'});
  expect(await read('/search?q=return')).not.toContain(open.articleId);
  expect((await get(`/articles/${open.articleId}`)).status).toBe(404);

  await business.write(({store, workspace, now}) =>
    store.workspaces.update(workspace, {deletedAt: now}),
  );
  expect((await get()).status).toBe(404);
});

test('a namesake gets an address of its own, and a category is one however it is typed', async () => {
  const {backend} = await helpCentre();
  const namesake = await backend.createBusiness();
  await namesake.run(saveArticle, {...returns, category: 'Envíos'});
  await namesake.run(saveArticle, {...returns, category: ' envios'});
  expect(await namesake.list('knowledgeBases')).toMatchObject([
    {slug: expect.stringMatching(/^test-shop-\w{4}$/), categories: [{name: 'Envíos', count: 2}]},
  ]);
});

test('searching again reads only the articles that changed', async () => {
  const {backend, business, open} = await helpCentre();
  await business.write(({store, now}) =>
    Array.from({length: 150}, (_, index) =>
      store.articles.create({
        title: `Topic ${index}`,
        body: 'Words',
        category: '',
        visibility: 'public',
        updatedAt: now,
      }),
    ),
  );
  expect((await business.run(searchKnowledge, {question: 'topic 7'}))[0].title).toBe('Topic 7');
  await business.run(deleteArticle, open);
  await business.run(saveArticle, {title: 'Refunds', body: 'Within 30 days.'});

  const {meter} = backend.services;
  const before = meter.read;
  expect(await business.run(searchKnowledge, {question: 'days'})).toMatchObject([
    {title: 'Refunds', visibility: 'internal'},
  ]);
  expect(meter.read - before).toBeLessThanOrEqual(6);
});
