import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {refusalOf} from '@core/commands/commandClient';
import {useCommand} from '@core/commands/useCommand';
import type {LiveStatus} from '@core/live/LiveSource';
import {useIsOnline} from '@core/state/slices';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {RefusalDetails} from '@domain/kernel/Refusal';

interface CommandResponse<Result> {
  inputJson: string;
  record: Result | null;
  refusal: RefusalDetails | null;
}

const statusByRefusalCode: Record<string, LiveStatus> = {
  offline: 'offline',
  forbidden: 'forbidden',
  'not-found': 'ready',
};

/**
 * Fetches the result of a read-only command, in the shape of a `LiveRecord` for `WithRecord`. It
 * refetches when `input` changes or the connection returns; a null `input` disables it. With
 * `refetchOnFocus` it also refetches when the screen regains focus, keeping the last result meanwhile.
 */
export function useCommandResult<Of extends Command>(
  command: Of,
  input: InputOf<Of> | null,
  {refetchOnFocus = false} = {},
) {
  const runCommand = useCommand(command);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isPaused = refetchOnFocus && !isFocused;
  const inputJson = input === null ? null : JSON.stringify(input);
  const [retryCount, setRetryCount] = useState(0);
  const [lastResponse, setLastResponse] = useState<CommandResponse<ResultOf<Of>> | null>(null);
  const response = lastResponse?.inputJson === inputJson ? lastResponse : null;
  const retry = () => setRetryCount(count => count + 1);

  useEffect(() => {
    let isCancelled = false;
    if (inputJson && !isPaused) {
      runCommand(JSON.parse(inputJson))
        .then(
          record => ({record, refusal: null}),
          (error: unknown) => ({record: null, refusal: refusalOf(error)}),
        )
        .then(outcome => {
          if (!isCancelled) {
            setLastResponse({inputJson, ...outcome});
          }
        });
    }
    return () => {
      isCancelled = true;
    };
  }, [runCommand, inputJson, isPaused, retryCount]);

  const hasReconnected = isOnline && response?.refusal?.code === 'offline';
  useEffect(() => {
    if (hasReconnected) {
      retry();
    }
  }, [hasReconnected]);

  function getStatus(): LiveStatus {
    if (response?.refusal) {
      return statusByRefusalCode[response.refusal.code] ?? 'error';
    }
    return inputJson && !response ? 'loading' : 'ready';
  }

  return {
    status: getStatus(),
    record: response?.record ?? null,
    refusal: response?.refusal ?? null,
    retry,
  };
}
