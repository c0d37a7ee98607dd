import {useCallback, useState, type PropsWithChildren} from 'react';
import {requiredContext} from '@core/runtime/requiredContext';
import {elevation, radius, space} from '../../constants';
import {commonText} from '../../locales';
import {themedStyles} from '../../theme/theme';
import {Button} from '../basics/Button';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Overlay} from './Overlay';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const [ConfirmContext, useConfirm] =
  requiredContext<(question: Question) => Promise<boolean>>('Confirmations');

export const discardQuestion = (): Question => ({
  title: commonText('discard.title'),
  message: commonText('discard.message'),
  confirmLabel: commonText('discard.confirm'),
  cancelLabel: commonText('discard.keep'),
  isDestructive: true,
});

/** The dialog and the function that asks it. A sheet has its own: iOS shows only nested modals. */
export function useConfirmDialog() {
  const [pending, setPending] = useState<{
    question: Question;
    resolve(isConfirmed: boolean): void;
  } | null>(null);
  const confirm = useCallback(
    // Deferred by a tick: iOS cannot present a modal in the commit that dismisses a sheet.
    (question: Question) =>
      new Promise<boolean>(resolve => {
        setTimeout(() => setPending({question, resolve}));
      }),
    [],
  );
  const answer = (isConfirmed: boolean) => {
    setPending(null);
    pending?.resolve(isConfirmed);
  };
  return {confirm, dialog: pending && <QuestionDialog {...pending.question} onAnswer={answer} />};
}

export function ConfirmHost({children}: PropsWithChildren) {
  const {confirm, dialog} = useConfirmDialog();
  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog}
    </ConfirmContext>
  );
}

function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Question & {onAnswer(isConfirmed: boolean): void}) {
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={() => onAnswer(false)}>
      <Stack gap="xl" style={styles.dialog}>
        <Stack gap="sm">
          <Text variant="header" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Stack>
        <Inline>
          <Button
            grow
            variant="outline"
            label={cancelLabel ?? commonText('cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            grow
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Inline>
      </Stack>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  dialog: {
    width: 320,
    padding: space.xl,
    borderRadius: radius.chip,
    backgroundColor: palette.card,
    boxShadow: elevation.high,
  },
}));
