import {useState} from 'react';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {
  changeRole,
  handOverWork,
  removeMember,
  setMemberStatus,
  transferOwnership,
} from '@domain/team/commands';
import type {Member} from '@domain/team/records';
import {ActionSheet, Avatar, Badge, PickerSheet, RecordRow} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useGrantableRoles} from '../hooks/useGrantableRoles';
import {useTeamText} from '../locales';

export function MemberRow({
  member: {uid, displayName: name, email, roleId, status},
}: {
  member: Member;
}) {
  const t = useTeamText();
  const common = useCommonText();
  const {member: self, workspace} = useMembership();
  const {members, roles} = useTeam();
  const grantable = useGrantableRoles();
  const [sheet, setSheet] = useState<'actions' | 'role' | 'handOver' | 'remove' | null>(null);
  const close = () => setSheet(null);

  const setRole = useCommandAction(changeRole);
  const setStatus = useCommandAction(setMemberStatus);
  const handOver = useCommandAction(handOverWork, {toast: t('member.handedOver')});
  const remove = useCommandAction(removeMember, {
    confirm: {
      title: t('member.removeTitle', {name}),
      message: t('member.removeMessage'),
      confirmLabel: common('remove'),
      isDestructive: true,
    },
  });
  const transfer = useCommandAction(transferOwnership, {
    confirm: {
      title: t('member.transferTitle', {name}),
      message: t('member.transferMessage'),
      confirmLabel: t('member.transferConfirm'),
      isDestructive: true,
    },
  });

  const isOwner = uid === workspace.ownerId;
  const isActive = status === 'active';
  const canManage = !isOwner && uid !== self.uid && grantable.some(({value}) => value === roleId);
  const heirs = members
    .filter(each => each.status === 'active' && each.uid !== uid)
    .map(each => ({value: each.uid, label: each.displayName}));

  return (
    <>
      <RecordRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={email}
        badges={
          <>
            <Badge tone="primary" label={roles.find(({id}) => id === roleId)?.name ?? ''} />
            {isOwner && <Badge tone="success" icon="key" label={t('member.owner')} />}
            {!isActive && <Badge tone="error" label={t('values.members.disabled')} />}
          </>
        }
        onPress={canManage ? () => setSheet('actions') : undefined}
      />
      {sheet === 'actions' && (
        <ActionSheet
          title={name}
          onClose={close}
          actions={[
            {icon: 'shield', label: t('member.changeRole'), onPress: () => setSheet('role')},
            {
              icon: 'corner-up-right',
              label: t('member.handOver'),
              onPress: () => setSheet('handOver'),
            },
            {
              icon: isActive ? 'pause-circle' : 'play-circle',
              label: t(isActive ? 'member.disable' : 'member.enable'),
              onPress: () => setStatus.run({uid, status: isActive ? 'disabled' : 'active'}),
            },
            isActive &&
              self.uid === workspace.ownerId && {
                icon: 'key',
                label: t('member.transfer'),
                onPress: () => transfer.run({uid}),
              },
            {
              icon: 'user-x',
              label: t('member.remove'),
              isDestructive: true,
              onPress: () => setSheet('remove'),
            },
          ]}
        />
      )}
      {sheet === 'role' && (
        <PickerSheet
          title={t('member.changeRole')}
          options={grantable}
          selected={roleId}
          onPick={picked => setRole.run({uid, roleId: picked})}
          onClose={close}
        />
      )}
      {(sheet === 'handOver' || sheet === 'remove') && (
        <PickerSheet
          title={t('member.chooseHeir')}
          options={heirs}
          onPick={heirUid => (sheet === 'remove' ? remove : handOver).run({uid, heirUid})}
          onClose={close}
        />
      )}
    </>
  );
}
