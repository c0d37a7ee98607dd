import {channelTypes} from '../../channels/channelTypes';
import type {MappedRow} from '../../csv/MappedRow';
import {unique} from '../../kernel/lists';
import {fold} from '../../search/searchKeys';
import type {MarketingChannel} from '../records';
import {contactReasons} from './reasons';

const yes =
  /^(y|yes|s|si|sim|true|verdade(i?)ro|1|x|✓|ok|subscribed|suscrito|inscrito|opt(ed)?[ _-]?in|acepta|aceita)$/;
const no = /^(n|no|nao|false|falso|0|(un|not[ _-]|never[ _-])subscribed|opt(ed)?[ _-]?out|baja)$/;

/** In a column of opt-outs, where "unsubscribed" must not be taken for a no. */
const plainNo = /^(n|no|nao|false|falso|0)$/;

const everyChannel: readonly MarketingChannel[] = [...channelTypes, 'email'];

const consentColumns: {key: string; channels: MarketingChannel[]; allows: RegExp}[] = [
  {key: 'emailConsent', channels: ['email'], allows: yes},
  {key: 'whatsappConsent', channels: ['whatsapp'], allows: yes},
  {key: 'consent', channels: ['whatsapp', 'email'], allows: yes},
  {key: 'emailOptOut', channels: ['email'], allows: plainNo},
  {key: 'optOuts', channels: ['whatsapp', 'email'], allows: plainNo},
];

/** A blank cell says nothing. Whatever else is not a clear permission is an opt-out. */
export function readOptOuts(row: MappedRow): MarketingChannel[] {
  const optOuts = consentColumns.flatMap(({key, channels, allows}) =>
    row.texts(key).flatMap(text => {
      const answer = fold(text);
      const named = everyChannel.filter(channel => answer.includes(channel));
      if (key === 'optOuts' && named.length > 0) {
        return named;
      }
      if (!yes.test(answer) && !no.test(answer)) {
        row.report(contactReasons.unclearConsent(text));
      }
      return allows.test(answer) ? [] : channels;
    }),
  );
  return unique(optOuts);
}
