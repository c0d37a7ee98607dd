import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {uploadFile} from '@dev/backend/uploadFile';
import {issueFilePass} from '@domain/files/commands';
import {megabytes} from '@domain/files/records';
import {days, hours} from '@domain/time/durations';
import {keepFile} from '@server/core/files/fileLifetime';
import {linkToFile} from '@server/core/files/fileLinks';
import {refusalOf, testShop} from '@test/support/testBackend';

const sheet = content => ({
  purpose: 'contactImport',
  name: 'list.html',
  mimeType: 'text/html',
  content,
});

async function download(backend, person, {id}, {size = 'full', headers = {}} = {}) {
  const {pass} = await person.run(issueFilePass, {});
  return fetch(`${backend.addresses.publicUrl}/files/${id}?pass=${pass}&size=${size}`, {headers});
}

const bytesOf = async answer => Buffer.from(await (await answer).arrayBuffer());

test('a file of several chunks comes back whole and by range, and never as a page', async () => {
  const {backend, business} = await testShop();
  const content = randomBytes(2_000_000);
  const file = await uploadFile(business, sheet(content));
  const whole = await download(backend, business, file);
  expect(whole.headers.get('Content-Type')).toBe('application/octet-stream');
  expect((await bytesOf(whole)).equals(content)).toBe(true);
  expect(
    await bytesOf(download(backend, business, file, {headers: {Range: 'bytes=899990-900009'}})),
  ).toEqual(content.subarray(899_990, 900_010));
});

test('a photo loses its location and gets a thumbnail', async () => {
  const {backend, business} = await testShop();
  const content = await sharp({create: {width: 3000, height: 1500, channels: 3, background: 'red'}})
    .withExif({IFD3: {GPSLatitudeRef: 'S'}})
    .jpeg()
    .toBuffer();
  const file = await uploadFile(business, {
    purpose: 'logo',
    name: 'shop.jpeg',
    mimeType: 'image/jpeg',
    content,
  });
  const describe = async size =>
    sharp(await bytesOf(download(backend, business, file, {size}))).metadata();
  expect((await describe('full')).exif).toBeUndefined();
  expect([(await describe('full')).width, (await describe('thumbnail')).width]).toEqual([
    2048, 400,
  ]);
});

test('uploads and downloads follow the role, the workspace and the limits', async () => {
  const {backend, business} = await testShop();
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  const file = await uploadFile(business, sheet('a,b'));
  expect((await download(backend, agent, file)).status).toBe(403);
  expect((await download(backend, await backend.createBusiness(), file)).status).toBe(404);
  expect((await refusalOf(uploadFile(agent, sheet('a,b')))).code).toBe('forbidden');
  expect(await refusalOf(uploadFile(business, sheet(Buffer.alloc(megabytes(5) + 1))))).toEqual({
    code: 'file-too-large',
    values: {limit: 5},
  });
  expect(
    (
      await refusalOf(
        uploadFile(business, {
          purpose: 'logo',
          name: 'a.png',
          mimeType: 'image/png',
          content: 'text',
        }),
      )
    ).code,
  ).toBe('not-a-photo');
});

test('a link expires, and a file that no record took is deleted', async () => {
  const {backend, business} = await testShop();
  const [kept] = [
    await uploadFile(business, sheet('kept')),
    await uploadFile(business, sheet('stray')),
  ];
  const {url} = await business.write(async unit =>
    linkToFile(unit, await keepFile(unit, kept.id, 'contactImport'), hours(1)),
  );
  expect(await (await fetch(url)).text()).toBe('kept');
  await backend.passTime(days(2));
  expect((await fetch(url)).status).toBe(404);
  expect(await business.list('fileChunks')).toMatchObject([{fileId: kept.id}]);
});
