import {useRuntime} from '@core/runtime/Runtime';
import {newAccount} from '@domain/account/credentials';
import {Card, Screen, ScrollBody, Submit, TextField} from '@shared/components';
import {useForm} from '@shared/hooks';
import {EmailField} from '../components/EmailField';
import {useAccountText} from '../locales';
import {createAccount} from '../services/signIn';

export function CreateAccountScreen() {
  const t = useAccountText();
  const {auth} = useRuntime();
  const form = useForm(newAccount, values => createAccount(auth, values), {
    defaults: {name: '', email: '', password: ''},
  });
  return (
    <Screen title={t('create.title')}>
      <ScrollBody>
        <Card>
          <TextField
            form={form}
            name="name"
            label={t('yourName')}
            kind="name"
            autoComplete="name"
          />
          <EmailField form={form} name="email" />
          <TextField
            form={form}
            name="password"
            label={t('password')}
            hint={t('create.passwordHint')}
            kind="secret"
            autoComplete="new-password"
            isLast
          />
          <Submit form={form} submitLabel={t('create.submit')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
