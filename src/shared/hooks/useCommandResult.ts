import {useEffect, useState} from 'react';
import {refusalOf} from '@core/commands/commandClient';
import {useCommand} from '@core/commands/useCommand';
import type {LiveStatus} from '@core/live/LiveSource';
import {useIsOnline} from '@core/state/slices';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {RefusalDetails} from '@domain/kernel/Refusal';

interface Answer<Result> {
  inputJson: string;
  record: Result | null;
  refusal: RefusalDetails | null;
}

const statusOfRefusal: Record<string, LiveStatus> = {
  offline: 'offline',
  forbidden: 'forbidden',
  'not-found': 'ready',
};

/**
 * The answer of a command that only reads, asked again when its input changes or the connection
 * returns. It is shaped like a live record, so `WithRecord` shows its states. Null asks nothing.
 */
export function useCommandResult<Of extends Command>(command: Of, input: InputOf<Of> | null) {
  const run = useCommand(command);
  const isOnline = useIsOnline();
  const inputJson = input === null ? null : JSON.stringify(input);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<Answer<ResultOf<Of>> | null>(null);
  const current = answer?.inputJson === inputJson ? answer : null;
  const retry = () => setAttempt(count => count + 1);

  useEffect(() => {
    let isWanted = true;
    if (inputJson) {
      run(JSON.parse(inputJson))
        .then(
          record => ({record, refusal: null}),
          (error: unknown) => ({record: null, refusal: refusalOf(error)}),
        )
        .then(outcome => isWanted && setAnswer({inputJson, ...outcome}));
    }
    return () => {
      isWanted = false;
    };
  }, [run, inputJson, attempt]);

  const shouldAskAgain = isOnline && current?.refusal?.code === 'offline';
  useEffect(() => (shouldAskAgain ? retry() : undefined), [shouldAskAgain]);

  const waiting = inputJson && !current ? 'loading' : 'ready';
  const status: LiveStatus = current?.refusal
    ? (statusOfRefusal[current.refusal.code] ?? 'error')
    : waiting;
  return {status, record: current?.record ?? null, refusal: current?.refusal ?? null, retry};
}
