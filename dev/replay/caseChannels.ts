import type {Network} from '@domain/channels/channelTypes';
import type {LineType} from '../customers/lineFor';

const metaAccounts = {facebook: '110022003300440', instagram: '17840000000000001'};

/** The id of the account that the recorded cases are addressed to. */
export const caseAccountId = (type: LineType, network: Network) =>
  ({
    whatsapp: '100200300400500',
    messenger: metaAccounts.facebook,
    instagram: metaAccounts.instagram,
    telegram: '7000000001',
    social_comments: metaAccounts[network],
  })[type];

/** The provider's answer to a send that it accepts under this id. */
export const acceptanceOf = (type: LineType, id: string): object =>
  ({
    whatsapp: {messages: [{id}]},
    messenger: {message_id: id},
    instagram: {message_id: id},
    telegram: {ok: true, result: {message_id: Number(id.split(':')[1])}},
    social_comments: {id},
  })[type];
