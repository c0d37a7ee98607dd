import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import type {MessageContent} from '@domain/inbox/message';
import {canSendOn, standardUses, type StandardUse} from '@domain/templates/records';
import {standardDrafts} from '@domain/templates/standardDrafts';
import {lackingFallback, whatsappContent} from '@domain/templates/wording';
import {react, type Unit} from '@server/core/store/Unit';

interface Occasion {
  channel: Pick<Channel, 'id'>;
  contact: Contact | null;
  use: StandardUse;
  values?: Record<string, string>;
}

/** Null when no approved template serves the use. The caller's `choices` fill its buttons, in order. */
export async function standardTemplateContent(
  {store, workspace}: Unit,
  {channel, contact, use, values}: Occasion,
): Promise<MessageContent | null> {
  const template = await store.templates.get(use);
  return template && canSendOn(template, channel.id) && !lackingFallback(template)
    ? whatsappContent(template, {workspace, contact, values})
    : null;
}

export const draftStandardTemplates = react('workspaces', ({before, after}, {store}) => {
  if (!before && after) {
    standardDrafts(after.language).forEach(draft => store.templates.create(draft));
  }
});

/** A workspace has no record for a standard use that was introduced after its creation. */
export async function createMissingDrafts({store, workspace}: Unit): Promise<void> {
  const existingIds = (await store.templates.getMany(standardUses)).map(({id}) => id);
  standardDrafts(workspace.language)
    .filter(({id}) => !existingIds.includes(id))
    .forEach(draft => store.templates.create(draft));
}
