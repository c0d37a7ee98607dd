import {useLiveList} from '@core/live/useLiveList';
import {inviteMember} from '@domain/team/commands';
import type {Member} from '@domain/team/records';
import {VerifyEmailNotice} from '@features/account/components/VerifyEmailNotice';
import {
  ChoiceField,
  FloatingButton,
  FormSheet,
  PagedList,
  Screen,
  SectionTitle,
  Stack,
  TextField,
  useToast,
} from '@shared/components';
import {useCommandForm, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {MemberRow} from '../components/MemberRow';
import {PendingInvites} from '../components/PendingInvites';
import {useGrantableRoles} from '../hooks/useGrantableRoles';
import {useTeamText} from '../locales';

const renderRow = (member: Member) => <MemberRow member={member} />;

export function TeamScreen() {
  const t = useTeamText();
  const inviting = useDisclosure();
  const invite = {label: t('invite.title'), onPress: inviting.open};
  return (
    <Screen title={t('title')}>
      <PagedList
        list={useLiveList('members', {orderBy: 'displayName'})}
        renderRow={renderRow}
        header={
          <Stack gap="lg">
            <PendingInvites />
            <SectionTitle>{t('members')}</SectionTitle>
          </Stack>
        }
        empty={{icon: 'users', title: t('title'), hint: t('invite.hint'), action: invite}}
      />
      <FloatingButton icon="user-plus" {...invite} />
      {inviting.isOpen && <InviteSheet onClose={inviting.close} />}
    </Screen>
  );
}

function InviteSheet({onClose}: {onClose(): void}) {
  const t = useTeamText();
  const common = useCommonText();
  const toast = useToast();
  const roles = useGrantableRoles();
  const form = useCommandForm(inviteMember, {
    defaults: {email: '', roleId: roles.find(({value}) => value === 'agent')?.value ?? ''},
    onDone() {
      onClose();
      toast(t('invite.sent'));
    },
  });
  return (
    <FormSheet
      title={t('invite.title')}
      form={form}
      submitLabel={t('invite.submit')}
      onClose={onClose}>
      <VerifyEmailNotice />
      <TextField
        form={form}
        name="email"
        label={common('fields.email')}
        hint={t('invite.hint')}
        kind="email"
      />
      <ChoiceField form={form} name="roleId" label={t('fields.roleId')} options={roles} />
    </FormSheet>
  );
}
