import {chatLimits} from '@domain/channels/webchat';
import type {Choice} from '@domain/inbox/message';
import {HttpError, randomId, type ChatApi} from './ChatApi';
import {element, iconButton} from './dom';
import type {Texts} from './texts';

const field = (label: string, limit: number, autocomplete: string) =>
  element('input', {
    'aria-label': label,
    placeholder: label,
    maxlength: String(limit),
    autocomplete,
  });

/** The form under the messages. What was typed stays in it until the server has it. */
export function createComposer(api: ChatApi, t: Texts, onSent: () => Promise<void>) {
  const name = field(t.name, chatLimits.detail, 'name');
  const reachAt = field(t.reachAt, chatLimits.detail, 'email');
  const text = field(t.message, chatLimits.text, 'off');
  const picker = element('input', {type: 'file', hidden: ''});
  const problem = element('p', {role: 'alert'});
  const [attach, send] = [iconButton('attach', t.attach), iconButton('send', t.send, 'submit')];
  const form = element(
    'form',
    {},
    problem,
    name,
    reachAt,
    element('div', {}, attach, text, send),
    picker,
  );
  // It stays the same while the text does, so that trying again cannot send twice.
  let messageId = randomId();

  async function attempt(sending: Promise<unknown>) {
    problem.textContent = '';
    send.disabled = attach.disabled = text.readOnly = true;
    try {
      await sending;
      await onSent();
    } catch (error) {
      problem.textContent =
        error instanceof HttpError && error.status === 429 ? t.tooFast : t.failed;
    }
    send.disabled = attach.disabled = text.readOnly = false;
  }

  text.oninput = () => (messageId = randomId());
  form.onsubmit = event => {
    event.preventDefault();
    if (text.value.trim()) {
      void attempt(
        api
          .write({id: messageId, text: text.value, name: name.value, reachAt: reachAt.value})
          .then(() => form.reset()),
      );
    }
  };
  attach.onclick = () => picker.click();
  picker.onchange = () => {
    const file = picker.files?.[0];
    if (file && file.size > chatLimits.fileMegabytes * 2 ** 20) {
      problem.textContent = t.tooLarge;
    } else if (file) {
      void attempt(api.sendFile(file));
    }
    picker.value = '';
  };

  return {
    form,
    focus: () => text.focus(),
    choose: ({id, label}: Choice) =>
      attempt(api.write({id: randomId(), text: label, choiceId: id})),
    stopAskingWho() {
      name.hidden = reachAt.hidden = true;
    },
  };
}
