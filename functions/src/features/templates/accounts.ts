import type {WhatsappCredentials} from '@domain/channels/commands';
import {groupBy} from '@domain/kernel/lists';
import {credentialsId} from '@server/core/channels/channelAccess';
import {readSecret} from '@server/core/secrets/storedSecrets';
import type {Unit} from '@server/core/store/Unit';

/** Templates belong to a business account, which may have several numbers. */
export interface WhatsappAccount {
  credentials: WhatsappCredentials;
  channelIds: string[];
}

export async function connectedAccounts(unit: Unit): Promise<WhatsappAccount[]> {
  const channels = await unit.store.channels.find({where: {type: 'whatsapp'}});
  const numbers = await Promise.all(
    channels
      .filter(({status}) => status === 'connected')
      .map(async ({id}) => {
        const credentials = await readSecret<WhatsappCredentials>(unit, credentialsId(id));
        return credentials ? [{id, credentials}] : [];
      }),
  );
  const accounts = groupBy(numbers.flat(), ({credentials}) => credentials.businessAccountId);
  return [...accounts.values()].map(own => ({
    credentials: own[0].credentials,
    channelIds: own.map(({id}) => id),
  }));
}
