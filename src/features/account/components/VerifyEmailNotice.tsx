import {useRuntime} from '@core/runtime/Runtime';
import {useAccount} from '@core/session/Account';
import {Button, Notice} from '@shared/components';
import {useAction} from '@shared/hooks';
import {useAccountText} from '../locales';
import {checkVerification, sendVerification} from '../services/signIn';

export function VerifyEmailNotice() {
  const t = useAccountText();
  const {auth} = useRuntime();
  const {user, isEmailVerified} = useAccount();
  const check = useAction(() => checkVerification(user), {toast: t('verify.verified')});
  const resend = useAction(() => sendVerification(auth, user), {toast: t('verify.sent')});
  if (isEmailVerified || !user.email) {
    return null;
  }
  return (
    <Notice icon="mail" title={t('verify.title')} text={t('verify.text', {email: user.email})}>
      <Button
        variant="outline"
        label={t('verify.check')}
        isBusy={check.isBusy}
        onPress={check.run}
      />
      <Button
        variant="plain"
        label={t('verify.resend')}
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
    </Notice>
  );
}
