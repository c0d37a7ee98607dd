import type {ChatLine} from '@domain/channels/webchat';
import type {Choice} from '@domain/inbox/message';
import {splitByUrls} from '@domain/text/splitByUrls';
import {element} from './dom';
import type {Texts} from './texts';

const inNewTab = {target: '_blank', rel: 'noopener noreferrer'};

const createTextNodes = (text: string) =>
  splitByUrls(text).map(segment =>
    segment.isUrl ? element('a', {...inNewTab, href: segment.text}, segment.text) : segment.text,
  );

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
    ...createTextNodes(text),
    ...choices.map(choice =>
      Object.assign(element('button', {class: 'choice'}, choice.label), {
        onclick: () => onChoice(choice),
      }),
    ),
    element('small', {}, isFromAssistant && `${t.assistant} · `, time),
  );
}
