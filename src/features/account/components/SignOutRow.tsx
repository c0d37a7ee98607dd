import {signOut} from 'firebase/auth';
import {useRuntime} from '@core/runtime/Runtime';
import {useClientState} from '@core/state/slices';
import {Group, GroupRow} from '@shared/components';
import {useAction} from '@shared/hooks';
import {useAccountText} from '../locales';

export function SignOutRow() {
  const t = useAccountText();
  const {auth} = useRuntime();
  const count = useClientState(
    ({unsent}) => Object.values(unsent.replies).filter(reply => reply.state !== 'accepted').length,
  );
  const warning = {
    title: t('unsent.title', {count}),
    message: t('unsent.message'),
    confirmLabel: t('signOut'),
    isDestructive: true,
  };
  const {run} = useAction(() => signOut(auth), {confirm: count > 0 ? warning : undefined});
  return (
    <Group>
      <GroupRow icon="log-out" label={t('signOut')} isDestructive onPress={run} />
    </Group>
  );
}
