import * as commands from '@domain/contacts/commands';
import * as prospects from '@domain/prospects/commands';
import {countMatches, countSegment, deleteSegment, saveSegment} from '@domain/segments/commands';
import {tourImport} from './imports';
import type {Tour} from './Tour';

async function tourContactRecords(tour: Tour) {
  const {whatsapp} = tour.sample;
  const {fieldId} = await tour.run(commands.saveCustomField, {
    name: 'Fibre',
    type: 'choice',
    choices: ['Alpaca', 'Cotton'],
  });
  const details = {
    names: 'Irene Salcedo',
    phones: ['933000001'],
    emails: ['irene@example.com'],
    handles: {telegram: '7100000001'},
    company: 'Hilos del Sur',
    address: 'Lince, Lima',
    tags: ['vip'],
    customFields: {[fieldId]: 'Alpaca'},
  };
  const {contactId} = await tour.run(commands.saveContact, details);
  await tour.run(commands.openConversation, {contactId, channelId: whatsapp.channel.id});
  await tour.run(commands.saveContact, {
    ...details,
    contactId,
    names: 'Irene Salcedo Paz',
    phones: ['933000002'],
  });
  await tour.run(commands.setMarketingConsent, {contactId, channel: 'email', isAllowed: false});
  await tour.runJobs();

  const [twin, stranger] = [await tour.chat(), await tour.chat()];
  await tour.run(commands.findDuplicates, {});
  await tour.run(commands.keepApart, {contactId, otherId: stranger.contactId});
  await tour.run(commands.mergeContacts, {
    keptId: contactId,
    mergedId: twin.contactId,
    prefersMerged: false,
  });
  await tour.runTimer('contacts.finishMerge');
  await tour.runJobs();
  await tour.run(commands.deleteCustomField, {fieldId});
  await tour.runFirstSlice();
  await tour.run(commands.deleteContact, {contactId});
  await tour.runJobs();
}

async function segments(tour: Tour) {
  const rules = [{field: 'tags', op: 'eq' as const, value: 'weaver'}];
  await tour.run(countMatches, {rules});
  const {segmentId} = await tour.run(saveSegment, {name: 'Weavers', rules});
  await tour.runFirstSlice();
  await tour.run(countSegment, {segmentId});
  await tour.run(deleteSegment, {segmentId});
  await tour.runFirstSlice();
}

async function prospector(tour: Tour) {
  await tourImport(
    tour,
    prospects.prospectImport,
    'Company,Category,Phone,Website,Lat,Lng\nLanas Sol,Yarn,933000010,sol.example,-12.05,-77.03',
  );
  const {lat, lng} = await tour.run(prospects.findPlace, {address: 'Lima'});
  await tour.run(prospects.searchNearby, {centre: {lat, lng}, radiusKm: 20, keyword: '', most: 30});
  const [{id: prospectId}] = await tour.sample.business.list('prospects');
  await tour.run(prospects.addAsLead, {prospectId});
  await tour.run(prospects.deleteProspect, {prospectId});
  await tour.run(prospects.deleteAllProspects, {});
}

export async function tourContacts(tour: Tour) {
  await tourContactRecords(tour);
  await tourImport(
    tour,
    commands.contactImport,
    'Name,Phone,Tags,Loom\nJuana Ccori,933000003,weaver,Pedal\nLuis Apaza,12,weaver,',
  );
  await segments(tour);
  await tour.page('file by link', (await tour.run(commands.exportContacts, {segmentId: null})).url);
  await prospector(tour);
}
