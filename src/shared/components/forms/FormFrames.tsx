import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import type {FormStatus} from '../../hooks/useForm';
import {useCommonText} from '../../locales';
import {Button} from '../basics/Button';
import {Text} from '../basics/Text';
import {Notice} from '../feedback/Notice';
import {Screen, ScrollBody, type FrameProps} from '../frame/Screen';
import {discardQuestion, useConfirm} from '../overlays/Confirmations';
import {Sheet, type SheetProps} from '../overlays/Sheet';

interface SubmitProps {
  form: FormStatus;
  /** "Save" unless stated. */
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A form's button, under any refusal that belongs to no single field. */
export function Submit({form, submitLabel, isDestructive}: SubmitProps) {
  const t = useCommonText();
  return (
    <>
      {form.refusal && <Notice tone="error" text={refusalText(form.refusal)} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('save')}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}

/** A long form. Its `footer` shows above the button, and leaving with changes asks first. */
export function FormScreen({
  form,
  submitLabel,
  isDestructive,
  footer,
  children,
  ...frame
}: SubmitProps & FrameProps) {
  const t = useCommonText();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(form.isDirty, async ({data}) => {
    if (form.isLeavingAfterSave() || (await confirm(discardQuestion()))) {
      navigation.dispatch(data.action);
    }
  });
  return (
    <Screen
      {...frame}
      footer={
        <>
          {footer}
          {/* The invalid field may be scrolled out of view. */}
          {form.hasFieldErrors && !form.refusal && (
            <Text variant="meta" color="error" align="center">
              {t('checkFields')}
            </Text>
          )}
          <Submit form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
        </>
      }>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** A short form. `below` is for further buttons under its own. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  children,
  below,
  ...sheet
}: SubmitProps & SheetProps & {below?: ReactNode}) {
  return (
    <Sheet {...sheet} hasUnsavedInput={form.isDirty}>
      {children}
      <Submit form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
      {below}
    </Sheet>
  );
}
