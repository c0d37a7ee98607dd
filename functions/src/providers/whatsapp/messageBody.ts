import type {Sender} from '@domain/contacts/matching';
import type {Choice, TemplateCall} from '@domain/inbox/message';
import type {Language} from '@domain/kernel/fields';
import type {Outgoing, OutgoingFile} from '@server/core/channels/ChannelProvider';
import {chooseLabel, cut} from '../http/wording';

const mostButtons = 3;
const buttonLabelLength = 20;
const rowTitleLength = 24;
const captionLength = 1024;

/** A business-scoped id in `to` would be accepted and reach nobody. */
export const addressOf = ({phone, handle}: Sender) => (phone ? {to: phone} : {recipient: handle});

export const messageBodies = (outgoing: Outgoing): object[] =>
  partsOf(outgoing).map((part, index, parts) => ({
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    ...addressOf(outgoing.conversation.recipient),
    // Statuses hand this back, so one that beats the send's own answer still finds its message.
    biz_opaque_callback_data: index === parts.length - 1 ? outgoing.message.id : undefined,
    ...part,
  }));

/** Each message is billed, so text, a file and choices share one wherever WhatsApp allows it. */
function partsOf({message: {text, choices = [], template}, files, language}: Outgoing): object[] {
  if (template) {
    return [{type: 'template', template: templateOf(template, choices)}];
  }
  const fitsCaption = [...text].length <= captionLength;
  const plain = {type: 'text', text: {body: text}};
  const media = files.map(file => mediaOf(file));
  const lastFile = files.at(-1);
  if (choices.length > 0) {
    const header = fitsCaption && choices.length <= mostButtons ? media.pop() : undefined;
    const body = {text: (fitsCaption && text) || chooseLabel[language]};
    return [
      ...media,
      ...(fitsCaption ? [] : [plain]),
      {type: 'interactive', interactive: {header, body, ...choicesOf(choices, language)}},
    ];
  }
  return lastFile && fitsCaption
    ? [...media.slice(0, -1), mediaOf(lastFile, text)]
    : [...media, plain];
}

const mediaOf = ({kind, name, url}: OutgoingFile, text = '') =>
  kind === 'image'
    ? {type: 'image', image: {link: url, caption: text || undefined}}
    : {type: 'document', document: {link: url, filename: name, caption: text || undefined}};

function choicesOf(choices: Choice[], language: Language) {
  const titled = (length: number) =>
    choices.map(({id, label}) => ({id, title: cut(label, length)}));
  return choices.length <= mostButtons
    ? {
        type: 'button',
        action: {buttons: titled(buttonLabelLength).map(reply => ({type: 'reply', reply}))},
      }
    : {
        type: 'list',
        action: {button: chooseLabel[language], sections: [{rows: titled(rowTitleLength)}]},
      };
}

/** With a template, the choices fill its quick-reply buttons in order. */
function templateOf({name, language, parameters}: TemplateCall, choices: Choice[]) {
  const body = {
    type: 'body',
    parameters: parameters.map(parameter => ({
      type: 'text',
      parameter_name: parameter.name,
      text: parameter.text,
    })),
  };
  const buttons = choices.map(({id}, index) => ({
    type: 'button',
    sub_type: 'quick_reply',
    index: String(index),
    parameters: [{type: 'payload', payload: id}],
  }));
  return {
    name,
    language: {code: language},
    components: parameters.length > 0 ? [body, ...buttons] : buttons,
  };
}
