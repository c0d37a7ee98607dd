import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {
  cancelCampaign,
  deleteCampaign,
  launchCampaign,
  pauseCampaign,
  resumeCampaign,
  sendTest,
} from '@domain/campaigns/commands';
import {activeStatuses, type Campaign} from '@domain/campaigns/records';
import {ContactPicker} from '@features/contacts/components/ContactField';
import {ActionMenu, Button, IconButton, Inline} from '@shared/components';
import {useCommandAction, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useCampaignsText} from '../locales';

export function CampaignMenu({campaign: {id: campaignId, name, status}}: {campaign: Campaign}) {
  const t = useCampaignsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const deletion = useCommandAction(deleteCampaign, {
    confirm: {
      title: t('delete.title'),
      message: t('delete.hint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    onDone: () => navigation.goBack(),
  });
  const cancelling = useCommandAction(cancelCampaign, {
    confirm: {
      title: t('cancel.title'),
      message: t('cancel.hint'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    },
  });
  return (
    <>
      {status === 'draft' && (
        <IconButton
          icon="edit-2"
          label={common('edit')}
          onPress={() => navigation.navigate('EditCampaign', {campaignId})}
        />
      )}
      <ActionMenu
        title={name}
        actions={[
          status === 'draft' && {
            icon: 'trash-2',
            label: common('delete'),
            isDestructive: true,
            onPress: () => deletion.run({campaignId}),
          },
          activeStatuses.includes(status) && {
            icon: 'x-circle',
            label: t('cancel.action'),
            isDestructive: true,
            onPress: () => cancelling.run({campaignId}),
          },
        ]}
      />
    </>
  );
}

export function DraftButtons({
  campaign: {id: campaignId, channel, scheduledAt},
  recipientCount,
  disabled,
}: {
  campaign: Campaign;
  recipientCount?: number;
  disabled: boolean;
}) {
  const t = useCampaignsText();
  const {email} = useMembership().member;
  const picker = useDisclosure();
  const testSend = useCommandAction(sendTest, {toast: t(`test.sent.${channel}`, {email})});
  const question = {
    title: recipientCount ? t('launch.toCount', {count: recipientCount}) : t('launch.title'),
    message: t('launch.hint'),
    confirmLabel: t('launch.confirm'),
  };
  const launch = useCommandAction(launchCampaign, {
    confirm: scheduledAt || recipientCount === 0 ? undefined : question,
  });
  return (
    <Inline>
      <Button
        grow
        variant="outline"
        label={t('test.action')}
        isBusy={testSend.isBusy}
        disabled={disabled}
        onPress={picker.open}
      />
      <Button
        grow
        label={t(scheduledAt ? 'launch.schedule' : 'launch.now')}
        isBusy={launch.isBusy}
        disabled={disabled}
        onPress={() => launch.run({campaignId})}
      />
      {picker.isOpen && (
        <ContactPicker
          title={t(`test.pick.${channel}`)}
          onPick={({id}) => testSend.run({campaignId, contactId: id})}
          onClose={picker.close}
        />
      )}
    </Inline>
  );
}

export function RunningButton({campaign: {id: campaignId, status}}: {campaign: Campaign}) {
  const t = useCampaignsText();
  const isPaused = status === 'paused';
  const {run, isBusy} = useCommandAction(isPaused ? resumeCampaign : pauseCampaign);
  const look = isPaused
    ? ({icon: 'play', label: t('resume')} as const)
    : ({
        icon: 'pause',
        variant: 'outline',
        label: t(status === 'scheduled' ? 'unschedule' : 'pause'),
      } as const);
  return <Button {...look} isBusy={isBusy} onPress={() => run({campaignId})} />;
}
