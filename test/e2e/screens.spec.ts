import AxeBuilder from '@axe-core/playwright';
import {sampleLogins} from '@dev/sample/logins';
import {rosa} from '@test/support/customers';
import {addressOf, openAddress, signedOutPaths, workingPaths} from '@test/support/routes';
import {expect, test} from './support/fixtures';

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
  await openAddress(page, address);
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
      await visit(signedOutPaths);
      await app.signIn(sampleLogins.owner);
      expect(workingPaths.length).toBeGreaterThan(50);
      await visit(workingPaths);
      expect(faults).toEqual([]);
    });
  });
}

test(
  'the portal is used from its sidebar and its keyboard',
  {tag: '@screens'},
  async ({app, page, business, whatsapp}) => {
    await page.setViewportSize({width: 1440, height: 900});
    await whatsapp.write(rosa, 'Hello');
    await app.signIn(business);
    for (const name of ['Agenda', 'Reports', 'Catalogue', 'Inbox']) {
      await page.getByRole('navigation').getByRole('button', {name}).press('Enter');
      await expect(app.control('heading', name)).toBeVisible();
    }
    await app.row('Finish setting up').press('Enter');
    await app.sees('Add your products');
    await page.keyboard.press('Escape');

    await app.row('Rosa Quispe').press('Enter');
    await app.fill({'Write a reply': 'Good morning'});
    await page.keyboard.press('Enter');
    await app.sees('Sent');
    await page.reload();
    await expect(page.getByRole('log')).toContainText('Good morning');
  },
);
