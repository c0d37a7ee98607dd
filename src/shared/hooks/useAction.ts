import {useState} from 'react';
import {refusalOf} from '@core/commands/commandClient';
import {useCommand} from '@core/commands/useCommand';
import {refusalText} from '@core/i18n/pooledText';
import {useDevice} from '@core/runtime/Runtime';
import type {Command, InputOf, ResultOf} from '@domain/kernel/defineCommand';
import type {RefusalDetails} from '@domain/kernel/Refusal';
import {useConfirm, type Question} from '../components/overlays/Confirmations';
import {useToast} from '../components/overlays/Toasts';
import {commonText} from '../locales';

interface ActionOptions<Result> {
  /** Asked first. */
  confirm?: Question;
  /** Shown on success. */
  toast?: string;
  onDone?(result: Result): void;
}

/** Work behind a button. `run` never throws: it shows the refusal and says whether it succeeded. */
export function useAction<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
  options: ActionOptions<Result> = {},
) {
  const confirm = useConfirm();
  const toast = useToast();
  const {openSettings} = useDevice();
  const [isBusy, setIsBusy] = useState(false);

  async function explain(refusal: RefusalDetails) {
    const message = refusalText(refusal);
    if (refusal.code !== 'permission-denied' || !openSettings) {
      toast(message, 'error');
    } else if (
      await confirm({
        title: commonText('permission.title'),
        message,
        confirmLabel: commonText('permission.openSettings'),
      })
    ) {
      await openSettings();
    }
  }

  async function run(...args: Args): Promise<boolean> {
    if (options.confirm && !(await confirm(options.confirm))) {
      return false;
    }
    setIsBusy(true);
    try {
      const result = await work(...args);
      if (options.toast) {
        toast(options.toast);
      }
      options.onDone?.(result);
      return true;
    } catch (error) {
      void explain(refusalOf(error));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {run, isBusy};
}

/** A command that needs no form, such as closing or deleting. */
export const useCommandAction = <Of extends Command>(
  command: Of,
  options?: ActionOptions<ResultOf<Of>>,
) => useAction<[InputOf<Of>], ResultOf<Of>>(useCommand(command), options);
