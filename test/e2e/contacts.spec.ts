import {readFileSync} from 'node:fs';
import {importCsv} from '@dev/sample/importCsv';
import {prospectImport} from '@domain/prospects/commands';
import {saveSegment} from '@domain/segments/commands';
import {addContact} from '@test/support/addContact';
import {rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

async function pickFile(app, buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.press('Choose a CSV file');
  await (await choosing).setFiles({name: 'people.csv', mimeType: 'text/csv', buffer});
}

async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFileSync(await download.path(), 'utf8');
}

async function importProspects(business) {
  await importCsv(
    business,
    prospectImport,
    'Company,Category,Phone,Lat,Lng\nPosada Sol,Hotel,987000401,-12.06,-77.03\nKilla,Boutique,,-12.05,-77.03\nFar Inn,Hotel,,-12.3,-76.85',
  );
  await expect.poll(() => business.list('prospects')).toHaveLength(3);
}

test.describe('contacts', {tag: '@contacts'}, () => {
  test('a contact is created with a custom field, audited, found and deleted', async ({
    app,
    business,
  }) => {
    await app.signIn(business, '/contacts');
    await app.sees('No contacts yet');
    await app.press('New contact');
    await app.press('New custom field');
    await app.fill({'Field name': 'city'});
    await app.press('Save');
    await app.fill({city: 'Lima', Name: 'Ana Ruiz', Phone: '987'});
    await app.press('Save');
    await app.sees(/not a valid phone/);
    await app.fill({Phone: '987 000 204'});
    await app.press('Save');
    await app.sees('+51 987 000 204');
    await app.sees('Lima');
    expect(await business.list('auditEntries', {where: {entity: 'contacts'}})).toMatchObject([
      {
        action: 'create',
        uid: business.uid,
        after: {names: 'Ana Ruiz', customFields: {city: 'Lima'}},
      },
    ]);

    await addContact(business, {names: 'Inés Peña'});
    await app.press('Back');
    await app.fill({'Search by name, phone or email': 'PENA'});
    await expect(app.row(/Ana Ruiz|Inés Peña/)).toHaveText([/Inés Peña/]);
    await app.fill({'Search by name, phone or email': '0204'});
    await app.row('Ana Ruiz').click();
    await app.act('Delete contact');
    await app.sees(/Their conversations, messages/);
    await app.press('Delete');
    await app.sees('No matches');
  });

  test('a spreadsheet is mapped, previewed, imported and reported', async ({
    app,
    page,
    business,
  }) => {
    const file = 'Nombre;Celular;Talla\nInés Peña;987000201;M\n;;S\n';
    await app.signIn(business, '/contacts');
    await app.press('Import contacts');
    await pickFile(app, Buffer.from(file, 'latin1'));
    await app.sees(/Save As › CSV UTF-8/);
    await pickFile(app, Buffer.from(file));
    await app.row('Talla').click();
    await app.choose('New text field');
    await app.press('Import 1 record');
    await app.sees('Finished');
    await app.sees('This row has no name, phone or email.');
    expect(await downloaded(page, () => app.press('Share report'))).toContain('2,Inés Peña,Added');
    await app.press('Done');
    await app.row('Inés Peña').click();
    await app.sees('Talla');
  });

  test('a suggested duplicate is merged into one timeline', async ({
    app,
    page,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'I wrote on Instagram before');
    await addContact(business, {
      names: 'rosa.quispe',
      handles: {instagram: '77'},
      emails: ['rosa@example.com'],
    });
    await app.signIn(business, '/contacts');
    await app.act('Find duplicates');
    await app.press('Check all contacts');
    await app.press('Review');
    await app.choose('Rosa Quispe');
    await app.press('Merge');
    await app.sees('All reviewed');

    await page.goto('/inbox');
    await app.row('Rosa Quispe').click();
    await app.act('View contact');
    await app.sees('rosa@example.com');
    await app.sees('I wrote on Instagram before');
    expect(await business.list('contacts')).toHaveLength(1);
  });

  test('a segment is counted as it is typed, filters the list and is exported', async ({
    app,
    page,
    business,
  }) => {
    await addContact(business, {tags: ['vip'], leadScore: 80});
    await addContact(business, {names: 'Luis Paz', tags: ['vip'], leadScore: 10});
    await addContact(business, {names: 'Eva Soto'});
    await app.signIn(business, '/contacts');
    await app.press('New segment');
    await app.fill({'Segment name': 'Hot VIPs', Value: 'VIP'});
    await app.sees('2 contacts of 3 match');
    await app.press('Add a rule');
    await app.select('And whose', 'Lead score');
    await app.field('Value').last().fill('50');
    await app.sees('1 contact of 3 matches');
    await app.press('Save');
    await app.sees('1 contact');
    await expect(app.row(/Ana Ruiz|Luis Paz|Eva Soto/)).toHaveText([/Ana Ruiz/]);
    expect(
      (await downloaded(page, () => app.act('Export “Hot VIPs”'))).trim().split('\n'),
    ).toHaveLength(2);
  });

  test('editing a segment shows every choice of an "is one of" rule', async ({app, business}) => {
    const {segmentId} = await business.run(saveSegment, {
      name: 'Our own',
      rules: [{field: 'source', op: 'in', value: ['manual', 'csv']}],
    });
    await app.signIn(business, `/segments/${segmentId}`);
    await expect(app.control('checkbox', 'Added by hand')).toBeChecked();
    await expect(app.control('checkbox', 'Imported')).toBeChecked();
  });

  test('the Prospector searches around the device and adds a lead', async ({
    app,
    context,
    business,
  }) => {
    await importProspects(business);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({latitude: -12.05, longitude: -77.03});
    await app.signIn(business, '/prospector');
    await app.press('Use my location');
    await app.sees('Killa');
    await app.fill({'Keyword, such as hotel': 'hotel'});
    await expect(app.row(/Killa|Posada|Far Inn/)).toHaveText([/Posada Sol1.1 km/]);
    await app.press('Within 10 km');
    await app.choose('Within 50 km');
    await app.sees('Far Inn');
    await app.row('Posada Sol').click();
    await app.press('Add as lead');
    await app.sees(/From the Prospector/);
    await app.sees('+51 987 000 401');
  });

  test('without location permission, the Prospector takes a typed city', async ({
    app,
    context,
    business,
  }) => {
    await importProspects(business);
    await context.grantPermissions([]);
    await app.signIn(business, '/prospector');
    await app.press('Use my location');
    await app.sees(/Your location is not available/);
    await app.fill({'Address or city': 'Jr. Junín 200, lima'});
    await app.press('Search here');
    await app.sees('Distances are approximate, from the centre of Lima, Peru.');
    await app.sees('Killa');
  });
});
