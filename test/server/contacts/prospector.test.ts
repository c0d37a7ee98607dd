import {importCsv} from '@dev/sample/importCsv';
import {
  addAsLead,
  deleteAllProspects,
  findPlace,
  prospectImport,
  searchNearby,
} from '@domain/prospects/commands';
import {distanceKm} from '@domain/prospects/geography';
import {refusalOf, testShop} from '@test/support/testBackend';

const centre = {lat: -12.12, lng: -77.03};

test('a prospect is found by keyword and radius, and becomes one enriched contact', async () => {
  const {backend, business} = await testShop();
  const list =
    'Negocio,Rubro,Teléfono,Web,Ciudad,Lat,Lng\nPosada Sol,Hotel,987000401,sol.example,,-12.13,-77.03\nKilla,Boutique,,,,-12.121,-77.03\nInti,Hotel,,,Cusco,,\nLost,Hotel,,,Nowhereville,,';
  const importId = await importCsv(business, prospectImport, list);
  await backend.settle();
  expect((await business.get('imports', importId)).counts).toMatchObject({added: 3, skipped: 1});
  const hotelsNear = async point =>
    (await business.run(searchNearby, {centre: point, radiusKm: 5, keyword: 'HOT'})).found;

  expect(
    await hotelsNear(await business.run(findPlace, {address: 'Av. El Sol 100 cuzco Perú'})),
  ).toMatchObject([{name: 'Inti', isApproximate: true}]);
  const [{id: prospectId}] = await hotelsNear(centre);
  await business.run(addAsLead, {prospectId});
  await business.run(addAsLead, {prospectId});
  expect(await business.list('contacts')).toMatchObject([
    {
      names: 'Posada Sol',
      source: 'prospector',
      phones: ['+51987000401'],
      tags: ['Hotel'],
      customFields: {website: 'sol.example'},
      lat: -12.13,
    },
  ]);
  expect(await hotelsNear(centre)).toMatchObject([{kind: 'contact', name: 'Posada Sol'}]);

  await business.run(deleteAllProspects, {});
  expect(await business.list('prospects')).toEqual([]);
});

test('a typed place resolves at home unless it names another country', async () => {
  const {business} = await testShop();
  const nameOf = async address => (await business.run(findPlace, {address})).name;
  expect(
    await Promise.all(
      ['trujillo', 'Calle Lima 5, Mollendo, Arequipa', 'Córdoba, España', 'Tokyo'].map(nameOf),
    ),
  ).toEqual(['Trujillo, Peru', 'Mollendo, Peru', 'Córdoba, Spain', 'Tokyo, Japan']);
  expect((await refusalOf(nameOf('Nowhereville'))).code).toBe('place-unknown');
});

test('among many, the nearest come first and few documents are read', async () => {
  const {backend, business} = await testShop();
  const points = Array.from({length: 240}, (_, index) => ({
    lat: centre.lat + Math.sin(index * 7) * 0.2,
    lng: centre.lng + Math.cos(index * 13) * 0.2,
  }));
  await importCsv(
    business,
    prospectImport,
    ['Company,Lat,Lng', ...points.map(({lat, lng}, index) => `Shop ${index},${lat},${lng}`)].join(
      '\n',
    ),
  );
  await backend.settle();

  const readBefore = backend.services.meter.read;
  const {found, hasMore} = await business.run(searchNearby, {centre, radiusKm: 50});
  expect(backend.services.meter.read - readBefore).toBeLessThanOrEqual(60);
  expect(hasMore).toBe(true);
  expect(found.length).toBeGreaterThan(8);
  expect(found.map(each => each.distanceKm)).toEqual(
    points
      .map(point => distanceKm(centre, point))
      .sort((a, b) => a - b)
      .slice(0, found.length),
  );
});
