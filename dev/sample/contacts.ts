import {contactImport, saveContact, saveCustomField} from '@domain/contacts/commands';
import {prospectImport} from '@domain/prospects/commands';
import {saveSegment} from '@domain/segments/commands';
import {importCsv} from './importCsv';
import type {Sample} from './Sample';

const customers = `Name;Phone;Email;Company;Address;Tags;Size;Birthday;Accepts email marketing
Rosa Quispe;987000101;rosa.quispe@example.com;;Calle Berlín 410, Miraflores, Lima;vip, newsletter;M;1988-05-14;yes
Hugo Salas;987000102;hugo.salas@example.com;;San Borja, Lima;newsletter;L;;yes
Elena Prado;987000103;elena@estudioprado.example;Estudio Prado;Av. Grau 320, Barranco, Lima;vip, newsletter;S;1979-09-02;yes
Pablo Arce;987000105;pablo.arce@example.com;;Surquillo, Lima;newsletter;L;;no
Inés Carrasco;987000108;compras@hotelqenqo.example;Hotel Qenqo;Calle Suecia 88, Cusco;hotel, vip;;;yes
Adriana Flores;987000301;adriana.flores@example.com;;San Isidro, Lima;vip, newsletter;S;1992-12-19;yes
Bruno Medina;987000302;bruno@tiendasuyu.example;Tienda Suyu;Calle Mercaderes 140, Arequipa;stockists;;;yes
Camila Huamán;987000303;camila.huaman@example.com;;Magdalena, Lima;newsletter;M;1995-03-27;yes
Daniel Okafor;+447400123456;daniel.okafor@example.com;;London, United Kingdom;newsletter;XL;;yes
Fabiola Rentería;987000305;fabiola@casailla.example;Casa Illa Decor;Av. Primavera 654, Surco, Lima;stockists, newsletter;;;yes
Gonzalo Ibáñez;987000306;;;La Molina, Lima;vip;L;1970-07-30;
Noemí Valdivia;;noemi.valdivia@example.com;;Trujillo;newsletter;M;;yes`;

const prospects = `Company;Category;Address;Phone;Email;Website;Latitude;Longitude
Hotel Malecón Azul;Hotel;Malecón Cisneros 1240, Miraflores;986100401;reservas@maleconazul.example;maleconazul.example;-12.1232;-77.0401
Boutique Killa;Boutique;Av. La Mar 770, Miraflores;986100402;hola@killa.example;killa.example;-12.1128;-77.0452
Posada del Puente;Hotel;Jr. Ayacucho 215, Barranco;986100403;;posadadelpuente.example;-12.1490;-77.0226
Galería Tupu;Gift shop;Av. Petit Thouars 5321, Miraflores;986100404;ventas@tupu.example;;-12.1160;-77.0285
Hotel El Olivo Viejo;Hotel;Calle Pancho Fierro 190, San Isidro;986100405;compras@olivoviejo.example;olivoviejo.example;-12.0983;-77.0358
Regalos La Unión;Gift shop;Jr. de la Unión 860, Lima;986100406;;;-12.0504;-77.0338
Estudio Pampa Interiores;Interior design;Av. El Polo 505, Surco;986100407;estudio@pampa.example;pampa.example;-12.1012;-76.9718
Hostal Siete Ventanas;Hotel;Calle Siete Ventanas 207, Cusco;986100408;;;;
Tejidos del Misti;Boutique;Calle Santa Catalina 115, Arequipa;986100409;;;;`;

export async function seedContacts({backend, business, agent}: Sample) {
  await business.run(saveCustomField, {
    name: 'Size',
    type: 'choice',
    choices: ['S', 'M', 'L', 'XL'],
  });
  await business.run(saveCustomField, {name: 'Birthday', type: 'date'});
  for (const name of ['VIP', 'Stockists', 'Newsletter']) {
    await business.run(saveSegment, {
      name,
      rules: [{field: 'tags', op: 'eq', value: name.toLowerCase()}],
    });
  }
  await importCsv(business, contactImport, customers);
  await importCsv(business, prospectImport, prospects);
  await backend.settle();
  // He has also written on WhatsApp, which makes a duplicate to find and merge.
  await agent.run(saveContact, {
    names: 'Julio Paredes',
    emails: ['julio.paredes@example.com'],
    address: 'Surco, Lima',
    tags: ['newsletter'],
  });
}
