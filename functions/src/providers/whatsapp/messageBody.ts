import type {Sender} from '@domain/contacts/matching';
import type {Choice, TemplateCall} from '@domain/inbox/message';
import type {Language} from '@domain/kernel/fields';
import type {Outgoing} from '@server/core/channels/ChannelProvider';

const mostButtons = 3;
const buttonLabelLength = 20;
const rowTitleLength = 24;
const listButton: Record<Language, string> = {en: 'Choose', es: 'Elegir'};

/** A business-scoped id in `to` would be accepted and reach nobody. */
export const addressOf = ({phone, handle}: Sender) => (phone ? {to: phone} : {recipient: handle});

export function messageBody(outgoing: Outgoing): object {
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    ...addressOf(outgoing.conversation.recipient),
    // Statuses hand this back, so one that beats the send's own answer still finds its message.
    biz_opaque_callback_data: outgoing.message.id,
    ...contentOf(outgoing),
  };
}

function contentOf({message: {text, choices = [], template}, language}: Outgoing) {
  if (template) {
    return {type: 'template', template: templateOf(template, choices)};
  }
  if (choices.length > 0) {
    return {type: 'interactive', interactive: {body: {text}, ...choicesOf(choices, language)}};
  }
  return {type: 'text', text: {body: text}};
}

function choicesOf(choices: Choice[], language: Language) {
  const titled = (length: number) =>
    choices.map(({id, label}) => ({id, title: [...label].slice(0, length).join('')}));
  return choices.length <= mostButtons
    ? {
        type: 'button',
        action: {buttons: titled(buttonLabelLength).map(reply => ({type: 'reply', reply}))},
      }
    : {
        type: 'list',
        action: {button: listButton[language], sections: [{rows: titled(rowTitleLength)}]},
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
