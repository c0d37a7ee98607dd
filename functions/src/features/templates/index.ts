import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/templates/commands';
import {canSendOn} from '@domain/templates/records';
import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {whatsappContent} from '@domain/templates/wording';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {reply} from '@server/core/messaging/reply';
import type {Unit} from '@server/core/store/Unit';
import {connectedAccounts} from './accounts';
import {deleteTemplate, saveTemplate} from './editing';
import {applyReviewWebhook} from './review';
import {createMissingDrafts, draftStandardTemplates} from './standardTemplates';
import {submitTemplates} from './submission';
import {createReviewPollJob, syncTemplates} from './sync';

const sendTemplate = handle(
  commands.sendTemplate,
  async (unit, {templateId, conversationId, values: inputValues}) => {
    const {store, workspace} = unit;
    const [template, conversation] = await Promise.all([
      store.templates.require(templateId),
      store.conversations.require(conversationId),
    ]);
    if (!canSendOn(template, conversation.channelId)) {
      throw new Refusal('template-not-approved');
    }
    const contact = await store.contacts.get(conversation.contactId);
    if (template.category === 'marketing' && contact?.optOuts.includes('whatsapp')) {
      throw new Refusal('opted-out');
    }
    const values = Object.fromEntries(
      template.variables.map(({name}, index) => [name, inputValues[index] ?? '']),
    );
    await reply(unit, conversation, {
      content: whatsappContent(template, {workspace, contact, values}),
    });
  },
);

const createMetaCommands = (meta: WhatsappBusiness) => [
  handleInSteps(commands.submitTemplate, (scope, {templateId, channelId}) =>
    submitTemplates(scope, meta, [templateId], channelId),
  ),
  handleInSteps(commands.submitStandardTemplates, async (scope, {uses, channelId}) => {
    await scope.batch(createMissingDrafts);
    await submitTemplates(scope, meta, uses, channelId);
  }),
  handleInSteps(commands.pullTemplates, async scope => {
    const accounts = await scope.batch(connectedAccounts);
    if (accounts.length === 0) {
      throw new Refusal('whatsapp-not-connected');
    }
    return syncTemplates(scope, meta, accounts, {importsNew: true});
  }),
];

export function templatesFeature(meta: WhatsappBusiness): Feature {
  const handleReviewWebhook = (unit: Unit, payload: unknown) =>
    applyReviewWebhook(unit, meta.readReview(payload));
  return {
    name: 'templates',
    commands: [saveTemplate, deleteTemplate, sendTemplate, ...createMetaCommands(meta)],
    jobs: [createReviewPollJob(meta)],
    reactions: [draftStandardTemplates],
    accountNotices: {
      message_template_status_update: handleReviewWebhook,
      template_category_update: handleReviewWebhook,
    },
  };
}
