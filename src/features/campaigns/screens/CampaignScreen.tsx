import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {countAudience} from '@domain/campaigns/commands';
import {emailDomainId} from '@domain/campaigns/emailDomain';
import {activeStatuses, type Campaign} from '@domain/campaigns/records';
import {TemplatePreview} from '@features/templates/components/TemplatePreview';
import {Button, Notice, Screen, ScreenOfRecord, ScrollBody} from '@shared/components';
import {useCommandResult} from '@shared/hooks';
import {Audience} from '../components/Audience';
import {CampaignMenu, DraftButtons, RunningButton} from '../components/CampaignControls';
import {CampaignSummary} from '../components/CampaignRow';
import {Results} from '../components/Results';
import {useCampaignsText} from '../locales';

export function CampaignScreen({route}: ScreenProps<'Campaign'>) {
  const t = useCampaignsText();
  const live = useLiveRecord('campaigns', route.params.campaignId);
  return (
    <ScreenOfRecord title={t('records.campaigns')} live={live}>
      {campaign => <CampaignDetail campaign={campaign} />}
    </ScreenOfRecord>
  );
}

function CampaignDetail({campaign}: {campaign: Campaign}) {
  const t = useCampaignsText();
  const {status, channel, channelId, segmentId, templateId, startedAt, pauseReason} = campaign;
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const canSend = can('campaigns.send');
  const isUnstarted = status === 'draft' || status === 'scheduled';
  const audience = useCommandResult(
    countAudience,
    isUnstarted ? {channel, channelId, segmentId} : null,
    {refetchOnFocus: true},
  );
  const template = useLiveRecord('templates', templateId).record;
  const segment = useLiveRecord('segments', segmentId).record;
  const segmentName = segmentId ? segment?.name : t('allContacts');
  const footer =
    status === 'draft' ? (
      <DraftButtons
        campaign={campaign}
        recipientCount={audience.record?.recipients}
        disabled={template?.approved === false}
      />
    ) : (
      activeStatuses.includes(status) && <RunningButton campaign={campaign} />
    );

  return (
    <Screen
      title={t('records.campaigns')}
      actions={canSend && <CampaignMenu campaign={campaign} />}
      footer={canSend && footer}>
      <ScrollBody>
        <CampaignSummary campaign={campaign} />
        {status === 'paused' && pauseReason && (
          <Notice tone="error" text={t(`paused.${pauseReason}`)} />
        )}
        {isUnstarted && template?.approved === false && (
          <Notice tone="warning" text={t('awaitsApproval')}>
            {can('templates.edit') && (
              <Button
                variant="outline"
                label={t('openTemplate')}
                onPress={() => navigation.navigate('Template', {templateId})}
              />
            )}
          </Notice>
        )}
        {isUnstarted && <Audience count={audience} segmentName={segmentName} />}
        {startedAt !== null && <Results campaign={campaign} segmentName={segmentName} />}
        {template && <TemplatePreview template={template} />}
        {isUnstarted && channel === 'email' && <SenderNotice />}
      </ScrollBody>
    </Screen>
  );
}

function SenderNotice() {
  const t = useCampaignsText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {record, status} = useLiveRecord('emailDomains', emailDomainId);
  if (record?.status === 'verified') {
    return <Notice tone="success" text={t('sender.own', {email: record.email})} />;
  }
  return (
    status === 'ready' && (
      <Notice text={t('sender.shared')}>
        {can('admin.emailDomain') && (
          <Button
            variant="outline"
            label={t('sender.setUp')}
            onPress={() => navigation.navigate('EmailDomain')}
          />
        )}
      </Notice>
    )
  );
}
