import type {ChatIntro, ChatLine} from '@domain/channels/webchat';
import type {ChatApi} from './ChatApi';
import {createComposer} from './composer';
import {element, iconButton} from './dom';
import {lineView} from './lineView';
import {styles} from './styles';
import {texts} from './texts';
import {watchLines} from './watchLines';

export function mountChat(
  api: ChatApi,
  {business, greeting, language}: ChatIntro,
  isFullPage: boolean,
) {
  const t = texts[language];
  const answerTimes: number[] = [];
  const [launcher, close] = [iconButton('chat', t.open), iconButton('close', t.close)];
  const log = element(
    'div',
    {role: 'log', tabindex: '0', 'aria-label': t.open},
    element('div', {class: 'line'}, greeting || t.greeting),
  );
  const composer = createComposer(api, t, () => refresh());
  const panel = element(
    'section',
    {'aria-label': business, class: isFullPage ? 'page' : ''},
    element('header', {}, element('h1', {}, business), !isFullPage && close),
    log,
    composer.form,
  );
  const refresh = watchLines(api, () => !panel.hidden, show);

  function show(lines: ChatLine[]) {
    log.append(...lines.map(line => lineView(line, t, composer.choose)));
    answerTimes.push(...lines.filter(({isMine}) => !isMine).map(({at}) => at));
    if (lines.some(({isMine, text}) => isMine && text)) {
      composer.stopAskingWho();
    }
    catchUp();
  }

  function catchUp() {
    const unseen = answerTimes.filter(at => at > (api.visitor?.seenUpTo ?? 0));
    launcher.dataset.unread = String(unseen.length);
    launcher.setAttribute(
      'aria-label',
      unseen.length > 0 ? `${t.unread} ${unseen.length}` : t.open,
    );
    log.scrollTop = log.scrollHeight;
    if (!panel.hidden && unseen.length > 0) {
      api.markSeen(Math.max(...unseen)).catch(console.warn);
    }
  }

  function setOpen(isOpen: boolean) {
    panel.hidden = !isOpen;
    launcher.hidden = isOpen;
    catchUp();
  }

  launcher.onclick = () => {
    setOpen(true);
    composer.focus();
    void refresh();
  };
  close.onclick = () => {
    setOpen(false);
    launcher.focus();
  };
  panel.addEventListener('keydown', ({key}) => key === 'Escape' && !isFullPage && close.click());

  // A shadow root keeps the site's styles out of the chat, and the chat's out of the site.
  document.body
    .appendChild(element('div', {lang: language}))
    .attachShadow({mode: 'open'})
    .append(element('style', {}, styles), launcher, panel);
  setOpen(isFullPage);
}
