import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {emailAddress, recordId, shortName} from '../kernel/fields';
import {templateChannels} from '../templates/records';
import {localDateTime} from '../time/fields';
import type {Exclusion} from './records';

const ofCampaign = z.object({campaignId: recordId});
const audience = z.object({
  channel: z.enum(templateChannels),
  channelId: recordId.nullish(),
  /** Null selects all contacts. It has no default, so that this is always an explicit choice. */
  segmentId: recordId.nullable(),
});
const onCampaign = (action: string) =>
  defineCommand({name: `campaigns.${action}`, permission: 'campaigns.send', input: ofCampaign});

/** Saves a draft. Nothing is sent until it is launched. */
export const saveCampaign = defineCommand({
  name: 'campaigns.save',
  permission: 'campaigns.send',
  input: audience.extend({
    campaignId: recordId.nullish(),
    name: shortName,
    templateId: recordId,
    sendAt: localDateTime.nullish(),
  }),
  result: returns<{campaignId: string}>(),
});

export interface AudienceCount {
  recipients: number;
  leftOut: Record<Exclusion, number>;
  /** How many a day campaigns may send, and how long these would take, in milliseconds. */
  perDay: number;
  duration: number;
}

export const countAudience = defineCommand({
  name: 'campaigns.countAudience',
  permission: 'campaigns.view',
  input: audience,
  result: returns<AudienceCount>(),
});

/** On WhatsApp it goes to the contact. An email is filled in for the contact and goes to the caller. */
export const sendTest = defineCommand({
  name: 'campaigns.sendTest',
  permission: 'campaigns.send',
  input: ofCampaign.extend({contactId: recordId}),
});

export const launchCampaign = onCampaign('launch');
/** One that has not started goes back to being a draft. */
export const pauseCampaign = onCampaign('pause');
export const resumeCampaign = onCampaign('resume');
export const cancelCampaign = onCampaign('cancel');
export const deleteCampaign = onCampaign('delete');

export const setEmailDomain = defineCommand({
  name: 'emailDomain.set',
  permission: 'admin.emailDomain',
  input: z.object({email: emailAddress}),
});
export const checkEmailDomain = defineCommand({
  name: 'emailDomain.check',
  permission: 'admin.emailDomain',
  input: z.object({}),
});
export const removeEmailDomain = defineCommand({
  name: 'emailDomain.remove',
  permission: 'admin.emailDomain',
  input: z.object({}),
});
