import {test as base, expect} from '@playwright/test';
import {projectId} from '@dev/addresses';
import {Backend} from '@dev/backend/Backend';
import type {Business} from '@dev/backend/Business';
import {WhatsappLine} from '@dev/customers/WhatsappLine';
import type {StackAddresses} from '@dev/stack/runningStack';
import {App} from './App';

export {expect};

interface Fixtures {
  app: App;
  /** "Test Shop" in Lima, new for each test. `app.signIn(business)` signs in as its owner. */
  business: Business;
  whatsapp: WhatsappLine;
}

export const test = base.extend<Fixtures, {stack: StackAddresses; backend: Backend}>({
  stack: [({}, provide) => provide(JSON.parse(process.env.E2E_STACK!)), {scope: 'worker'}],
  backend: [
    async ({stack}, provide) => {
      const backend = new Backend(projectId, stack.addresses);
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({stack}, provide) => provide(stack.portalUrl),
  business: async ({backend}, provide) => {
    await provide(await backend.createBusiness());
    backend.clock.reset();
  },
  whatsapp: async ({backend, business}, provide) =>
    provide(await WhatsappLine.connect(backend, business)),
  app: async ({page}, provide) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message => message.text().startsWith('Missing text') && faults.push(message.text()),
    );
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});
