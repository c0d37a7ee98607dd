import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/prospects/commands';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {addAsLead} from './addAsLead';
import {loadGazetteer} from './gazetteer';
import {importProspects} from './importProspects';
import {searchNearby} from './searchNearby';

const deletionsPerCommit = 250;

const findPlace = handleInSteps(commands.findPlace, async ({workspace}, {address}) => {
  const gazetteer = await loadGazetteer();
  const city = gazetteer.find(address, workspace.country) ?? gazetteer.findAnywhere(address);
  if (!city) {
    throw new Refusal('place-unknown', {field: 'address'});
  }
  const country = new Intl.DisplayNames(workspace.language, {type: 'region'}).of(city.country);
  return {name: `${city.name}, ${country}`, lat: city.lat, lng: city.lng};
});

const deleteAllProspects = handleInSteps(commands.deleteAllProspects, async ({batch}) => {
  let deleted: number;
  do {
    deleted = await batch(async ({store: {prospects}}) => {
      const slice = await prospects.find({limit: deletionsPerCommit});
      slice.forEach(prospect => prospects.remove(prospect));
      return slice.length;
    });
  } while (deleted === deletionsPerCommit);
});

export const prospectorFeature: Feature = {
  name: 'prospector',
  commands: [
    findPlace,
    handleInSteps(commands.searchNearby, ({batch}, search) =>
      batch(unit => searchNearby(unit, search)),
    ),
    handle(commands.addAsLead, async (unit, {prospectId}) => ({
      contactId: (await addAsLead(unit, prospectId)).id,
    })),
    handle(commands.deleteProspect, async ({store: {prospects}}, {prospectId}) =>
      prospects.remove(await prospects.require(prospectId)),
    ),
    deleteAllProspects,
    ...importProspects.commands,
  ],
  jobs: importProspects.jobs,
};
