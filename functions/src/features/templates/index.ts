import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/templates/commands';
import {canSendOn} from '@domain/templates/records';
import type {WhatsappBusiness} from '@domain/templates/WhatsappBusiness';
import {whatsappContent} from '@domain/templates/wording';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {reply} from '@server/core/messaging/reply';
import {deleteTemplate, saveTemplate} from './editing';
import {templateReview} from './review';
import {draftStandardTemplates} from './standardTemplates';

const sendTemplate = handle(
  commands.sendTemplate,
  async (unit, {templateId, conversationId, values: typed}) => {
    const {store, workspace} = unit;
    const [template, conversation] = await Promise.all([
      store.templates.require(templateId),
      store.conversations.require(conversationId),
    ]);
    if (!canSendOn(template, conversation.channelId)) {
      throw new Refusal('template-not-approved');
    }
    const contact = await store.contacts.get(conversation.contactId);
    const values = Object.fromEntries(
      template.variables.map(({name}, index) => [name, typed[index] ?? '']),
    );
    await reply(unit, conversation, {
      content: whatsappContent(template, {workspace, contact, values}),
    });
  },
);

export function templatesFeature(meta: WhatsappBusiness): Feature {
  const review = templateReview(meta);
  return {
    name: 'templates',
    commands: [saveTemplate, deleteTemplate, sendTemplate, ...review.commands],
    jobs: review.jobs,
    reactions: [draftStandardTemplates],
    accountNotices: {
      message_template_status_update: review.onNotice,
      template_category_update: review.onNotice,
    },
  };
}
