import type {FieldValues} from 'react-hook-form';
import {TextField} from '@shared/components';
import type {FieldProps} from '@shared/hooks';
import {useAccountText} from '../locales';

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'> & {isLast?: boolean},
) {
  const t = useAccountText();
  return <TextField {...props} label={t('email')} kind="email" autoComplete="email" />;
}
