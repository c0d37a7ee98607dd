import * as commands from '@domain/contacts/commands';
import {DuplicateFinder} from '@domain/contacts/duplicates';
import {unique} from '@domain/kernel/lists';
import {handle, handleInSteps} from '@server/core/commands/handle';
import {pagesOf} from '@server/core/store/reading';

const mostPairs = 25;

export const findDuplicates = handleInSteps(commands.findDuplicates, async scope => {
  const finder = new DuplicateFinder();
  for await (const contacts of pagesOf(scope, 'contacts', {orderBy: 'sortName'}, 1000)) {
    contacts.forEach(contact => finder.add(contact));
    if (finder.pairs.length >= mostPairs) {
      break;
    }
  }
  return finder.pairs.slice(0, mostPairs);
});

export const keepApart = handle(
  commands.keepApart,
  async ({store: {contacts}}, {contactId, otherId}) => {
    async function mark(id: string, distinctId: string) {
      const contact = await contacts.require(id);
      contacts.update(contact, {
        distinctFrom: unique([...(contact.distinctFrom ?? []), distinctId]),
      });
    }
    await Promise.all([mark(contactId, otherId), mark(otherId, contactId)]);
  },
);
