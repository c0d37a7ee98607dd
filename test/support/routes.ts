import {existsSync, readdirSync, readFileSync} from 'node:fs';

const pathsOf = feature =>
  [...readFileSync(`src/features/${feature}/index.ts`, 'utf8').matchAll(/\bpath: '(.+?)'/g)].map(
    ([, path]) => path,
  );

export const signedOutPaths = pathsOf('account');
export const workingPaths = readdirSync('src/features')
  .filter(name => name !== 'account' && existsSync(`src/features/${name}/index.ts`))
  .flatMap(pathsOf);

/** The collection whose id a route's parameter holds: `dealId` is one of the `deals`. */
export const collectionOfParameter = (name: string) =>
  name === 'otherId' ? 'contacts' : name.replace(/Id$/, 's');

/** She has typed an order, so there is something to draft a quote from. */
const preferred = {conversationId: {contactName: 'Camila Ferrer'}};

/** A route's path, filled in with records of the sample business. */
export async function addressOf(path: string, store): Promise<string> {
  const parts = path.split('/').map(async part => {
    const [, name] = /^:(\w+)/.exec(part) ?? [];
    return name
      ? (await store[collectionOfParameter(name)].first({where: preferred[name]})).id
      : part;
  });
  return `/${(await Promise.all(parts)).join('/')}`;
}

/** Moves as the browser's own history does, which is quicker than loading the app again. */
export async function openAddress(page, address: string) {
  await page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await page.getByRole('heading').first().waitFor();
  const skeleton = page
    .getByRole('progressbar', {name: /^(Loading|Cargando)$/})
    .and(page.locator(':not(:has(svg))'));
  await skeleton.first().waitFor({state: 'detached'});
}
