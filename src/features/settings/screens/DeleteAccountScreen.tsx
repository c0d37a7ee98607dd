import {signOut} from 'firebase/auth';
import {useContext} from 'react';
import {z} from 'zod';
import {useCommand} from '@core/commands/useCommand';
import {useRuntime} from '@core/runtime/Runtime';
import {useAccount} from '@core/session/Account';
import {MembershipContext} from '@core/session/Membership';
import {deleteAccount} from '@domain/account/commands';
import {signInAgain, wayOfSigningIn} from '@features/account/services/signIn';
import {ExportCard} from '@features/workspace/components/ExportCard';
import {
  Card,
  Notice,
  Screen,
  ScrollBody,
  Submit,
  Text,
  TextField,
  useToast,
} from '@shared/components';
import {useForm} from '@shared/hooks';
import {useSettingsText} from '../locales';

const typedIf = (isAsked: boolean) => z.string().min(isAsked ? 1 : 0);

export function DeleteAccountScreen() {
  const t = useSettingsText();
  const toast = useToast();
  const {auth, device} = useRuntime();
  const {user, memberships} = useAccount();
  const workspace = useContext(MembershipContext)?.workspace;
  const run = useCommand(deleteAccount);
  const usesPassword = wayOfSigningIn(user) === 'password';
  const isOwner = workspace?.ownerId === user.uid;
  const leaving = memberships.length > 1 ? 'member' : 'lastWorkspace';

  async function depart({workspaceName, password}: {workspaceName: string; password: string}) {
    const apple = await signInAgain(device, user, password);
    const {isAccountDeleted, hasAppleGrantLeft} = await run({
      workspaceId: workspace?.id ?? null,
      workspaceName,
      apple,
    });
    if (isAccountDeleted) {
      await signOut(auth);
      toast(
        t(hasAppleGrantLeft ? 'deletion.revokeApple' : 'deletion.done'),
        hasAppleGrantLeft ? 'error' : 'success',
      );
    }
  }

  const form = useForm(
    z.object({workspaceName: typedIf(Boolean(workspace)), password: typedIf(usesPassword)}),
    depart,
    {defaults: {workspaceName: '', password: ''}},
  );
  const name = workspace?.name ?? '';

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Submit
          form={form}
          isDestructive
          submitLabel={t(!isOwner && leaving === 'member' ? 'deletion.leave' : 'deletion.submit')}
        />
      }>
      <ScrollBody>
        <Notice
          tone="warning"
          title={t('deletion.final')}
          text={
            workspace
              ? t(`deletion.${isOwner ? 'owner' : leaving}`, {name})
              : t('deletion.signInOnly')
          }
        />
        {isOwner && <ExportCard />}
        <Card>
          {workspace && (
            <TextField
              form={form}
              name="workspaceName"
              label={t('deletion.workspaceName')}
              hint={t('deletion.typeName', {name})}
              kind="code"
            />
          )}
          {usesPassword ? (
            <TextField
              form={form}
              name="password"
              label={t('deletion.password')}
              kind="secret"
              autoComplete="current-password"
            />
          ) : (
            <Text color="secondary">{t('deletion.providerPrompt')}</Text>
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
