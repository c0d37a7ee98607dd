import {rmSync, writeFileSync} from 'node:fs';
import {functionUrl, hostsOf} from '@dev/addresses';
import {samplePassword} from '@dev/sample/logins';
import {chooseEmulatorPorts, startEmulators} from '@dev/stack/emulators';
import {listen} from '@dev/stack/listen';
import {proxyTo} from '@dev/stack/proxy';
import {scratchFolder} from '@dev/stack/scratchFolder';
import {startCalendarLink} from '@domain/agenda/commands';
import {createWorkspace} from '@domain/workspace/commands';
import {readSettings} from '@server/settings';
import {callOverHttp} from '@test/support/callOverHttp';
import {buildRelease} from '../../scripts/buildRelease';
import {expect, test} from './support/fixtures';

test(
  'the production entry runs with only its required settings',
  {tag: '@release'},
  async ({page, request}) => {
    test.slow();
    expect(() => readSettings({})).toThrow('PUBLIC_URL, DEPLOYMENT_KEY');
    const folder = scratchFolder();
    await buildRelease(`${folder}/functions`);
    writeFileSync(
      `${folder}/functions/.secret.local`,
      `HILANDA_SETTINGS="PUBLIC_URL=https://hilanda.example\\nDEPLOYMENT_KEY=${'k'.repeat(40)}"`,
    );
    const config = await chooseEmulatorPorts(false);
    const hosts = hostsOf(config);
    const emulators = await startEmulators({folder, config});
    const site = await listen(proxyTo(functionUrl(hosts.functions, 'http')));
    try {
      const headers = (await page.goto(`${site.url}/sign-in`))!.headers();
      expect(headers['content-security-policy']).toContain("script-src 'self'");
      expect(headers['strict-transport-security']).toContain('max-age');
      // Whichever way deployment.json has been left, the portal's script runs under that policy.
      await expect(
        page.getByText(/Missing or invalid in deployment.json: \w|Continue with Google/),
      ).toBeVisible();

      const email = 'first@hilanda.test';
      await request.post(
        `http://${hosts.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=local`,
        {data: {email, password: samplePassword}},
      );
      const call = async (workspaceId, ...command) =>
        (await (await callOverHttp(hosts, {email, workspaceId}))(...command)).json();
      const {result} = await call(null, createWorkspace, {
        name: 'Shop',
        ownerName: 'Ana',
        currency: 'EUR',
        timeZone: 'Europe/Madrid',
        country: 'ES',
        language: 'es',
      });
      expect((await call(result.workspaceId, startCalendarLink, {})).error.details.code).toBe(
        'calendar-not-set-up',
      );
    } finally {
      await Promise.all([site.stop(), emulators.stop()]);
      rmSync(folder, {recursive: true});
    }
  },
);
