import {useState} from 'react';
import {useCommand} from '@core/commands/useCommand';
import {linesRemembered, rehearse} from '@domain/assistant/commands';
import type {InputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {Instant} from '@domain/kernel/fields';
import {useAction} from '@shared/hooks';

interface Exchange {
  question: string;
  answer: ResultOf<typeof rehearse>;
  at: Instant;
}

export type ReadManner = () => InputOf<typeof rehearse>['manner'];

/** A chat that lives only on this screen. A question stays typed until it has been answered. */
export function useRehearsal(readManner: ReadManner) {
  const ask = useCommand(rehearse);
  const [typed, setTyped] = useState('');
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const {run, isBusy} = useAction(async () => {
    const earlier = exchanges.flatMap(
      ({question, answer}) =>
        [
          {from: 'customer', text: question},
          {from: 'business', text: answer.text},
        ] as const,
    );
    const lines = [...earlier, {from: 'customer', text: typed} as const].slice(-linesRemembered);
    const answer = await ask({manner: readManner(), lines});
    setExchanges([...exchanges, {question: typed, answer, at: Date.now()}]);
    setTyped(current => (current === typed ? '' : current));
  });
  const canSend = typed.trim() !== '' && !isBusy;
  return {
    typed,
    setTyped,
    exchanges,
    isBusy,
    canSend,
    send: () => canSend && run(),
    restart: () => setExchanges([]),
  };
}
