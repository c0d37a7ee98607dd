import {existsSync, readdirSync, readFileSync} from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import {sampleLogins} from '@dev/sample/logins';
import {collectionOfParameter} from '@test/support/routeParameters';
import {expect, test} from './support/fixtures';

const pathsOf = feature =>
  [...readFileSync(`src/features/${feature}/index.ts`, 'utf8').matchAll(/\bpath: '(.+?)'/g)].map(
    ([, path]) => path,
  );
const features = readdirSync('src/features').filter(name =>
  existsSync(`src/features/${name}/index.ts`),
);

/** She has asked for a product, so there is something to draft a quote from. */
const preferred = {conversationId: {contactName: 'Rosa Quispe'}};

async function addressOf(path: string, store): Promise<string> {
  const parts = path.split('/').map(async part => {
    const [, name] = /^:(\w+)/.exec(part) ?? [];
    return name
      ? (await store[collectionOfParameter(name)].first({where: preferred[name]})).id
      : part;
  });
  return `/${(await Promise.all(parts)).join('/')}`;
}

/** Text that runs past the window's edge, outside anything that is meant to scroll sideways. */
function clippedTexts() {
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input')]
    .filter(
      element =>
        element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element),
    )
    .map(element => element.textContent);
}

async function faultsAt(page, address: string): Promise<string[]> {
  // As the browser's own history does it, which is quicker than loading the app again.
  await page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page
      .getByRole('progressbar', {name: /^(Loading|Cargando)$/})
      .and(page.locator(':not(:has(svg))')),
  ).toHaveCount(0);
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    .analyze();
  return [
    ...(new URL(page.url()).pathname === address ? [] : [`led to ${page.url()}`]),
    ...(await page
      .getByText(
        /^(Something went wrong|This did not load|No access|Not found|Algo salió mal|No se pudo cargar|Sin acceso|No se encontró)$/,
      )
      .allTextContents()),
    ...(await page.evaluate(clippedTexts)).map(text => `overflows: ${text}`),
    ...violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(
        ({id, nodes}) =>
          `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
  ];
}

const looks = {
  'a phone, in English and light': {},
  'a desktop, in Spanish and dark': {
    viewport: {width: 1440, height: 900},
    locale: 'es-PE',
    colorScheme: 'dark',
  },
};

for (const [name, look] of Object.entries(looks)) {
  test.describe(`on ${name}`, {tag: '@screens'}, () => {
    test.use(look);

    test('every route opens cleanly', async ({app, page, backend}) => {
      test.setTimeout(480_000);
      const {database} = backend.server;
      const store = database.peek(
        (await database.peek().workspaces.first({where: {name: 'Casa Alpaca'}}))!.id,
      );
      const faults: string[] = [];
      page.on(
        'console',
        message => message.type() === 'error' && faults.push(`${page.url()} ${message.text()}`),
      );

      async function visit(paths) {
        for (const path of paths) {
          faults.push(
            ...(await faultsAt(page, await addressOf(path, store))).map(
              fault => `${path} ${fault}`,
            ),
          );
        }
      }

      await page.goto('/');
      await app.sees('Hilanda');
      await visit(pathsOf('account'));
      await app.signIn(sampleLogins.owner);
      const paths = features.filter(feature => feature !== 'account').flatMap(pathsOf);
      expect(paths.length).toBeGreaterThan(50);
      await visit(paths);
      expect(faults).toEqual([]);
    });
  });
}
