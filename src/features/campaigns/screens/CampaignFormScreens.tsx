import {useEffect} from 'react';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {countAudience, saveCampaign} from '@domain/campaigns/commands';
import type {Campaign} from '@domain/campaigns/records';
import {templateChannels} from '@domain/templates/records';
import {addDays, toLocalDate, toLocalDateTime} from '@domain/time/zonedTime';
import {useSegments} from '@features/contacts/hooks/useSegments';
import {WhatsappMissingNotice} from '@features/templates/components/WhatsappMissingNotice';
import {useWhatsappNumbers} from '@features/templates/hooks/useWhatsappNumbers';
import {
  Button,
  Card,
  ChoiceField,
  DateTimeField,
  FormScreen,
  ScreenOfRecord,
  SelectField,
  SwitchRow,
  TextField,
} from '@shared/components';
import {useCommandForm, useCommandResult} from '@shared/hooks';
import {Audience} from '../components/Audience';
import {TemplateField} from '../components/TemplateField';
import {useCampaignsText} from '../locales';

export const NewCampaignScreen = () => <CampaignForm />;

export function EditCampaignScreen({route}: ScreenProps<'EditCampaign'>) {
  const t = useCampaignsText();
  const live = useLiveRecord('campaigns', route.params.campaignId);
  return (
    <ScreenOfRecord forEditing title={t('edit')} live={live}>
      {campaign => <CampaignForm campaign={campaign} />}
    </ScreenOfRecord>
  );
}

function CampaignForm({campaign}: {campaign?: Campaign}) {
  const t = useCampaignsText();
  const navigation = useAppNavigation();
  const {
    workspace: {timeZone},
    can,
  } = useMembership();
  const numbers = useWhatsappNumbers();
  const segments = useSegments().rows.map(segment => ({value: segment.id, label: segment.name}));
  const form = useCommandForm(saveCampaign, {
    defaults: campaign
      ? {
          ...campaign,
          campaignId: campaign.id,
          sendAt: campaign.scheduledAt ? toLocalDateTime(campaign.scheduledAt, timeZone) : null,
        }
      : {
          name: '',
          channel: 'whatsapp',
          channelId: numbers[0]?.value,
          templateId: '',
          segmentId: '',
          sendAt: null,
        },
    onDone: saved => (campaign ? navigation.goBack() : navigation.replace('Campaign', saved)),
  });
  const {channel, channelId, segmentId, sendAt} = form.watch();
  const audience = useCommandResult(
    countAudience,
    segmentId === '' ? null : {channel, channelId, segmentId},
  );

  const onlyNumber = numbers.length === 1 ? numbers[0]?.value : undefined;
  const {setValue} = form;
  useEffect(
    () => (onlyNumber ? setValue('channelId', onlyNumber) : undefined),
    [onlyNumber, setValue],
  );

  const toggleSchedule = (isLater: boolean) =>
    setValue('sendAt', isLater ? `${addDays(toLocalDate(Date.now(), timeZone), 1)}T10:00` : null, {
      shouldDirty: true,
    });

  return (
    <FormScreen title={t(campaign ? 'edit' : 'new')} form={form} submitLabel={t('form.review')}>
      <Card>
        <TextField form={form} name="name" label={t('form.name')} />
        <ChoiceField
          form={form}
          name="channel"
          label={t('form.channel')}
          options={templateChannels.map(value => ({value, label: t(`values.campaigns.${value}`)}))}
          onPicked={() => setValue('templateId', '')}
        />
        {channel === 'whatsapp' && <WhatsappMissingNotice />}
        {channel === 'whatsapp' && numbers.length > 1 && (
          <SelectField form={form} name="channelId" label={t('form.number')} options={numbers} />
        )}
        <TemplateField form={form} />
        <SelectField
          form={form}
          name="segmentId"
          label={t('fields.segmentId')}
          options={[{value: null, label: t('allContacts')}, ...segments]}
        />
        {can('contacts.segments') && (
          <Button
            variant="plain"
            icon="plus"
            label={t('form.newSegment')}
            onPress={() => navigation.navigate('NewSegment')}
          />
        )}
        <SwitchRow
          isFlush
          label={t('form.later')}
          isOn={Boolean(sendAt)}
          onChange={toggleSchedule}
        />
        {sendAt ? <DateTimeField form={form} name="sendAt" label={t('form.date')} /> : null}
      </Card>
      {segmentId !== '' && <Audience count={audience} />}
    </FormScreen>
  );
}
