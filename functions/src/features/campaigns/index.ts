import {asksToStop} from '@domain/campaigns/audience';
import * as commands from '@domain/campaigns/commands';
import {timeToFinish} from '@domain/campaigns/pacing';
import {activeStatuses} from '@domain/campaigns/records';
import {channelTraits} from '@domain/channels/channelTypes';
import {identifiersOf, matchKeysOf} from '@domain/contacts/matching';
import {Refusal} from '@domain/kernel/Refusal';
import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {handleInSteps} from '@server/core/commands/handle';
import type {CustomerMessage, Feature} from '@server/core/Feature';
import {react, type Unit} from '@server/core/store/Unit';
import {setConsent} from '../contacts/consent';
import {contactsHolding} from '../contacts/lookUp';
import {countAudience} from './audience';
import {campaignCommands} from './campaignCommands';
import {dailyLimitOf} from './dailyLimits';
import {copyFiguresJob, countReply, resultReactions} from './results';
import {takeTurnJob} from './sending/takeTurn';
import {unsubscribeRoutes} from './unsubscribe';

const keepWhileNeeded = (collection: 'templates' | 'segments', field: 'templateId' | 'segmentId') =>
  react(collection, async ({before, after}, {store}) => {
    if (before && !after) {
      const active = await store.campaigns.find({where: {status: {in: activeStatuses}}});
      const user = active.find(campaign => campaign[field] === before.id);
      if (user) {
        throw new Refusal('used-by-campaign', {values: {name: user.name}});
      }
    }
  });

async function claimMessage(unit: Unit, message: CustomerMessage) {
  const {channelType} = message.conversation;
  const isOptOut = asksToStop(message.content) && !channelTraits[channelType].isPublic;
  await (isOptOut
    ? setConsent(unit, message.contact, channelType, false)
    : countReply(unit, message));
  return isOptOut;
}

export const campaignsFeature = (meta: WhatsappBusiness): Feature => ({
  name: 'campaigns',
  commands: [
    ...campaignCommands,
    handleInSteps(commands.countAudience, async (scope, {channel, channelId = null, segmentId}) => {
      const [counts, perDay] = await Promise.all([
        countAudience(scope, {channel, segmentId}),
        dailyLimitOf(scope, meta, {channel, channelId}),
      ]);
      return {...counts, perDay, duration: timeToFinish(channel, counts.recipients, {perDay})};
    }),
  ],
  jobs: [takeTurnJob(meta), copyFiguresJob],
  reactions: [
    ...resultReactions,
    keepWhileNeeded('templates', 'templateId'),
    keepWhileNeeded('segments', 'segmentId'),
  ],
  routes: unsubscribeRoutes,
  claimMessage,
  accountNotices: {
    async user_preferences(unit, payload) {
      for (const {sender, wantsMarketing} of meta.readPreferences(payload)) {
        const contacts = await contactsHolding(
          unit,
          matchKeysOf(identifiersOf('whatsapp', sender)),
        );
        contacts.forEach(contact => setConsent(unit, contact, 'whatsapp', wantsMarketing));
      }
    },
  },
});
