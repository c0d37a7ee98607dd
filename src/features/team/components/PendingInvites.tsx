import {useLiveList} from '@core/live/useLiveList';
import {useTeam} from '@core/session/useTeam';
import {resendInvite, revokeInvite} from '@domain/team/commands';
import {ActionMenu, Group, GroupRow, ShowMoreButton} from '@shared/components';
import {useCommandAction, useFormat, useNow} from '@shared/hooks';
import {useGrantableRoles} from '../hooks/useGrantableRoles';
import {useTeamText} from '../locales';

export function PendingInvites() {
  const t = useTeamText();
  const format = useFormat();
  const now = useNow();
  const {roles} = useTeam();
  const grantableRoleIds = useGrantableRoles().map(({value}) => value);
  const {rows, hasMore, loadMore} = useLiveList('invites', {orderBy: 'email'});
  const resend = useCommandAction(resendInvite, {toast: t('invite.sent')});
  const revoke = useCommandAction(revokeInvite);
  return (
    <Group title={t('invite.pending')}>
      {rows.map(({id: inviteId, email, roleId, expiresAt}) => (
        <GroupRow
          key={inviteId}
          icon="mail"
          label={email}
          hint={`${roles.find(({id}) => id === roleId)?.name} · ${expiresAt > now ? t('invite.until', {date: format.day(expiresAt)}) : t('invite.expired')}`}
          trailing={
            <ActionMenu
              title={email}
              actions={[
                grantableRoleIds.includes(roleId) && {
                  icon: 'send',
                  label: t('invite.resend'),
                  onPress: () => resend.run({inviteId}),
                },
                {
                  icon: 'x-circle',
                  label: t('invite.revoke'),
                  isDestructive: true,
                  onPress: () => revoke.run({inviteId}),
                },
              ]}
            />
          }
        />
      ))}
      {hasMore && <ShowMoreButton onPress={loadMore} />}
    </Group>
  );
}
