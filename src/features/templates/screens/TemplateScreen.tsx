import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {deleteTemplate, submitTemplate} from '@domain/templates/commands';
import {isSubmittable, type Template} from '@domain/templates/records';
import {
  ActionMenu,
  Group,
  GroupRow,
  IconButton,
  Notice,
  Screen,
  ScrollBody,
  WithRecord,
} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {SubmitButton} from '../components/SubmitButton';
import {MediumTile, ReviewBadge} from '../components/TemplateParts';
import {TemplatePreview} from '../components/TemplatePreview';
import {useWhatsappNumbers} from '../hooks/useWhatsappNumbers';
import {useTemplatesText} from '../locales';

export function TemplateScreen({
  route: {
    params: {templateId},
  },
  navigation,
}: ScreenProps<'Template'>) {
  const t = useTemplatesText();
  const common = useCommonText();
  const live = useLiveRecord('templates', templateId);
  const {record} = live;
  const channelIds = useWhatsappNumbers().map(({value}) => value);
  const isOrphaned =
    record &&
    record.status !== 'draft' &&
    channelIds.length > 0 &&
    isSubmittable(record, channelIds);
  const submission = useCommandAction(submitTemplate);
  const deletion = useCommandAction(deleteTemplate, {
    confirm: {
      title: t('delete.title'),
      message: t(record?.providerId ? 'delete.staysAtMeta' : 'delete.hint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    onDone: () => navigation.goBack(),
  });
  const actions = record && (
    <>
      <IconButton
        icon="edit-2"
        label={common('edit')}
        onPress={() => navigation.navigate('EditTemplate', {templateId})}
      />
      <ActionMenu
        title={record.name}
        actions={[
          !record.use && {
            icon: 'trash-2',
            label: common('delete'),
            isDestructive: true,
            onPress: () => deletion.run({templateId}),
          },
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('records.templates')}
      actions={actions}
      footer={
        (record?.status === 'draft' || isOrphaned) && (
          <SubmitButton
            isBusy={submission.isBusy}
            onSubmit={channelId => submission.run({templateId, channelId})}
          />
        )
      }>
      <WithRecord live={live}>
        {template => {
          const {channel, name, category, status, use} = template;
          const isWhatsapp = channel === 'whatsapp';
          return (
            <ScrollBody>
              <Group>
                <GroupRow
                  leading={<MediumTile channel={channel} />}
                  label={name}
                  hint={t(`values.templates.${isWhatsapp ? category : channel}`)}
                  trailing={isWhatsapp && <ReviewBadge status={status} />}
                />
              </Group>
              {isOrphaned ? (
                <Notice tone="warning" text={t('review.otherAccount')} />
              ) : (
                <ReviewNotice template={template} />
              )}
              <TemplatePreview template={template} />
              {use && <Notice tone="secondary" text={t('standardHint')} />}
            </ScrollBody>
          );
        }}
      </WithRecord>
    </Screen>
  );
}

const noticeTones = {
  draft: 'primary',
  pending: 'primary',
  rejected: 'error',
  paused: 'warning',
  disabled: 'error',
} as const;
const wordedReasons = [
  'INCORRECT_CATEGORY',
  'TAG_CONTENT_MISMATCH',
  'INVALID_FORMAT',
  'ABUSIVE_CONTENT',
  'SCAM',
] as const;

function ReviewNotice({template: {status, reviewNote}}: {template: Template}) {
  const t = useTemplatesText();
  const code = wordedReasons.find(each => each === reviewNote);
  return (
    status !== 'approved' && (
      <Notice
        tone={noticeTones[status]}
        title={code ? t(`reason.${code}`) : (reviewNote ?? undefined)}
        text={t(`review.${status}`)}
      />
    )
  );
}
