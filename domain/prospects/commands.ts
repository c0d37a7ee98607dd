import {z} from 'zod';
import {defineImport} from '../imports/defineImport';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText, wholeNumber} from '../kernel/fields';
import type {Point} from './records';

export const resultsPerStep = 30;
export const mostResults = 300;

export interface NearbyBusiness {
  /** A prospect's or a contact's. */
  id: string;
  kind: 'prospect' | 'contact';
  name: string;
  category: string;
  address: string;
  phones: string[];
  emails: string[];
  website: string;
  distanceKm: number;
  isApproximate: boolean;
}

export const searchNearby = defineCommand({
  name: 'prospects.search',
  permission: 'contacts.view',
  input: z.object({
    centre: z.object({lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180)}),
    radiusKm: z.number().min(1).max(50),
    keyword: optionalText(200),
    /** The most to return. They are the nearest ones, and may be fewer even if there are more. */
    most: wholeNumber(1, mostResults).default(resultsPerStep),
  }),
  result: returns<{found: NearbyBusiness[]; hasMore: boolean}>(),
});

export interface Place extends Point {
  name: string;
}

/** The centre of the city that an address names. */
export const findPlace = defineCommand({
  name: 'prospects.findPlace',
  permission: 'contacts.view',
  input: z.object({address: requiredText(200)}),
  result: returns<Place>(),
});

const ofProspect = z.object({prospectId: recordId});

export const addAsLead = defineCommand({
  name: 'prospects.addAsLead',
  permission: 'contacts.edit',
  input: ofProspect,
  result: returns<{contactId: string}>(),
});

export const deleteProspect = defineCommand({
  name: 'prospects.delete',
  permission: 'contacts.import',
  input: ofProspect,
});

export const deleteAllProspects = defineCommand({
  name: 'prospects.deleteAll',
  permission: 'contacts.import',
  input: z.object({}),
});

export const prospectImport = defineImport({
  name: 'prospects',
  permission: 'contacts.import',
  filePurpose: 'contactImport',
});
