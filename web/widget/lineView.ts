import type {ChatLine} from '@domain/channels/webchat';
import type {Choice} from '@domain/inbox/message';
import {element} from './dom';
import type {Texts} from './texts';

const inNewTab = {target: '_blank', rel: 'noopener noreferrer'};

const withLinks = (text: string) =>
  text
    .split(/(https?:\/\/\S*[^\s.,;:!?)])/)
    .map((part, index) => (index % 2 ? element('a', {...inNewTab, href: part}, part) : part));

export function lineView(
  {isMine, isFromAssistant, text, files, choices, at}: ChatLine,
  t: Texts,
  onChoice: (choice: Choice) => void,
) {
  const time = new Date(at).toLocaleTimeString([], {hour: '2-digit', minute: '2-digit'});
  return element(
    'div',
    {class: isMine ? 'line mine' : 'line'},
    ...files.map(({isPhoto, name, url}) =>
      element(
        'a',
        {...inNewTab, class: 'file', href: url},
        isPhoto ? element('img', {src: `${url}?size=thumbnail`, alt: name}) : name,
      ),
    ),
    ...withLinks(text),
    ...choices.map(choice =>
      Object.assign(element('button', {class: 'choice'}, choice.label), {
        onclick: () => onChoice(choice),
      }),
    ),
    element('small', {}, isFromAssistant && `${t.assistant} · `, time),
  );
}
