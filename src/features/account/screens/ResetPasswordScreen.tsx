import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useRuntime} from '@core/runtime/Runtime';
import {passwordReset} from '@domain/account/credentials';
import {Blank, Card, Screen, ScrollBody, Submit, Text} from '@shared/components';
import {useForm} from '@shared/hooks';
import {EmailField} from '../components/EmailField';
import {useAccountText} from '../locales';
import {sendResetLink} from '../services/signIn';

export function ResetPasswordScreen({navigation}: ScreenProps<'ResetPassword'>) {
  const t = useAccountText();
  const {auth} = useRuntime();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm(passwordReset, ({email}) => sendResetLink(auth, email), {
    defaults: {email: ''},
    onDone: (_result, {email}) => setSentTo(email),
  });
  return (
    <Screen title={t('reset.title')}>
      {sentTo ? (
        <Blank
          icon="mail"
          title={t('reset.sentTitle')}
          hint={t('reset.sentHint', {email: sentTo})}
          action={{label: t('reset.back'), onPress: () => navigation.popTo('SignIn')}}
        />
      ) : (
        <ScrollBody>
          <Card>
            <Text color="secondary">{t('reset.hint')}</Text>
            <EmailField form={form} name="email" isLast />
            <Submit form={form} submitLabel={t('reset.submit')} />
          </Card>
        </ScrollBody>
      )}
    </Screen>
  );
}
