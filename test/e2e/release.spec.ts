import {rmSync, writeFileSync} from 'node:fs';
import {functionUrl, hostsOf} from '@dev/addresses';
import {samplePassword} from '@dev/sample/logins';
import {createTempDirectory} from '@dev/stack/createTempDirectory';
import {chooseEmulatorPorts, startEmulators} from '@dev/stack/emulators';
import {listen} from '@dev/stack/listen';
import {proxyTo} from '@dev/stack/proxy';
import {startCalendarLink} from '@domain/agenda/commands';
import {createWorkspace} from '@domain/workspace/commands';
import {callOverHttp} from '@test/support/callOverHttp';
import {buildRelease} from '../../scripts/buildRelease';
import {expect, test} from './support/fixtures';

test.describe('the production entry, with only its required settings', {tag: '@release'}, () => {
  // One worker, so that the release is built and its emulators are started once.
  test.describe.configure({mode: 'default'});

  let directory;
  let hosts;
  let emulators;
  let site;

  test.beforeAll(async () => {
    test.setTimeout(360_000);
    directory = createTempDirectory();
    await buildRelease(`${directory}/functions`);
    writeFileSync(
      `${directory}/functions/.secret.local`,
      `HILANDA_SETTINGS="PUBLIC_URL=https://hilanda.example\\nDEPLOYMENT_KEY=${'k'.repeat(40)}"`,
    );
    const config = await chooseEmulatorPorts(false);
    hosts = hostsOf(config);
    emulators = await startEmulators({folder: directory, config});
    site = await listen(proxyTo(functionUrl(hosts.functions, 'http')));
  });

  test.afterAll(async () => {
    await Promise.all([site?.stop(), emulators?.stop()]);
    rmSync(directory, {recursive: true});
  });

  test('serves the portal with security headers', async ({request}) => {
    const headers = (await request.get(`${site.url}/sign-in`)).headers();
    expect(headers['content-security-policy']).toContain("script-src 'self'");
    expect(headers['strict-transport-security']).toContain('max-age');
  });

  test("runs the portal's script under its content security policy", async ({page}) => {
    await page.goto(`${site.url}/sign-in`);
    // The first text appears while deployment.json is not filled in.
    await expect(
      page.getByText(/Missing or invalid in deployment.json: \w|Continue with Google/),
    ).toBeVisible();
  });

  test("compresses the portal's script", async ({page, request}) => {
    await page.goto(site.url);
    const scriptPath = await page.locator('script[type="module"]').getAttribute('src');
    const response = await request.get(site.url + scriptPath, {
      headers: {'Accept-Encoding': 'gzip'},
    });
    expect(response.headers()['content-encoding']).toBe('gzip');
  });

  test('refuses a command whose optional settings are missing', async ({request}) => {
    const email = 'first@hilanda.test';
    await request.post(
      `http://${hosts.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=local`,
      {data: {email, password: samplePassword}},
    );
    async function callCommand(workspaceId, command, input) {
      const sendRequest = await callOverHttp(hosts, {email, workspaceId});
      return (await sendRequest(command, input)).json();
    }
    const {result} = await callCommand(null, createWorkspace, {
      name: 'Shop',
      ownerName: 'Ana',
      currency: 'EUR',
      timeZone: 'Europe/Madrid',
      country: 'ES',
      language: 'es',
    });

    const {error} = await callCommand(result.workspaceId, startCalendarLink, {});
    expect(error.details.code).toBe('calendar-not-set-up');
  });
});
