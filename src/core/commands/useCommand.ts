import isEqual from 'fast-deep-equal';
import {useCallback, useContext, useRef} from 'react';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import {newId} from '@domain/kernel/newId';
import {useRuntime} from '../runtime/Runtime';
import {MembershipContext} from '../session/Membership';

/** A function that runs the command in the open workspace, and throws a `Refusal` if it fails. */
export function useCommand<Of extends Command>(
  command: Of,
): (input: InputOf<Of>) => Promise<ResultOf<Of>> {
  const {callCommand} = useRuntime();
  const workspaceId = useContext(MembershipContext)?.workspace.id;
  const unconfirmed = useRef<{input: unknown; requestId: string}>(null);

  return useCallback(
    async input => {
      // The last try may have gone through with its answer lost, so the same input keeps its id.
      const requestId =
        unconfirmed.current && isEqual(unconfirmed.current.input, input)
          ? unconfirmed.current.requestId
          : newId();
      unconfirmed.current = {input, requestId};
      const result = await callCommand(command, input, {workspaceId, requestId});
      unconfirmed.current = null;
      return result;
    },
    [callCommand, command, workspaceId],
  );
}
