import {useSlot} from '@core/features/AppFeature';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {
  assignConversation,
  closeConversation,
  reopenConversation,
  snoozeConversation,
} from '@domain/inbox/commands';
import type {Conversation} from '@domain/inbox/conversation';
import {ActionMenu, Avatar, IconButton, PickerSheet} from '@shared/components';
import {useCommandAction, useCustomerActions, useDisclosure} from '@shared/hooks';
import {useInboxText} from '../locales';
import {SnoozeSheet} from './SnoozeSheet';

export function ConversationActions({conversation}: {conversation: Conversation}) {
  const t = useInboxText();
  const {can} = useMembership();
  const {id: conversationId, contactId, status, tray, assigneeUid} = conversation;
  const assigning = useDisclosure();
  const snoozing = useDisclosure();
  const wake = useCommandAction(snoozeConversation);
  const assign = useCommandAction(assignConversation);
  const close = useCommandAction(closeConversation, {toast: t('closedToast')});
  const reopen = useCommandAction(reopenConversation);
  const customerActions = useCustomerActions({contactId, conversationId});
  const agents = useTeam()
    .membersWho('inbox.reply')
    .map(({uid, displayName}) => ({
      value: uid,
      label: displayName,
      leading: <Avatar name={displayName} />,
    }));

  return (
    <>
      {useSlot('conversationControls').map(({Control}, index) => (
        <Control key={index} conversation={conversation} />
      ))}
      {can('inbox.close') &&
        (status === 'open' ? (
          <IconButton
            icon="check-circle"
            color="primary"
            label={t('close')}
            disabled={close.isBusy}
            onPress={() => close.run({conversationId})}
          />
        ) : (
          <IconButton
            icon="rotate-ccw"
            color="primary"
            label={t('reopen')}
            disabled={reopen.isBusy}
            onPress={() => reopen.run({conversationId})}
          />
        ))}
      <ActionMenu
        title={t('records.conversations')}
        actions={[
          can('inbox.assign') && {icon: 'user-check', label: t('assign'), onPress: assigning.open},
          can('inbox.close') &&
            tray === 'open' && {icon: 'clock', label: t('snooze.title'), onPress: snoozing.open},
          can('inbox.close') &&
            tray === 'snoozed' && {
              icon: 'sunrise',
              label: t('snooze.wake'),
              onPress: () => wake.run({conversationId, until: null}),
            },
          ...customerActions,
        ]}
      />
      {snoozing.isOpen && <SnoozeSheet conversationId={conversationId} onClose={snoozing.close} />}
      {assigning.isOpen && (
        <PickerSheet<string | null>
          title={t('assign')}
          options={[...agents, {value: null, label: t('unassigned'), leading: <Avatar name="" />}]}
          selected={assigneeUid}
          onPick={uid => assign.run({conversationId, assigneeUid: uid})}
          onClose={assigning.close}
        />
      )}
    </>
  );
}
