import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {submitStandardTemplates} from '@domain/templates/commands';
import {getReadiness} from '@domain/templates/readiness';
import {standardUses, templateReaders, type StandardUse} from '@domain/templates/records';
import {Button, Notice} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useWhatsappNumbers} from '../hooks/useWhatsappNumbers';
import {useTemplatesText} from '../locales';
import {SubmitButton} from './SubmitButton';

interface Props {
  uses: readonly StandardUse[];
  title: string;
}

/** Renders only while WhatsApp is connected and a standard template in `uses` cannot be sent. */
export function StandardTemplatesNotice({uses, title}: Props) {
  const t = useTemplatesText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const channelIds = useWhatsappNumbers().map(({value}) => value);
  const isEnabled = channelIds.length > 0 && templateReaders.some(permission => can(permission));
  const {rows, status} = useLiveList(
    'templates',
    isEnabled ? {where: {use: {in: standardUses}}} : null,
  );
  const submission = useCommandAction(submitStandardTemplates);
  const readiness = getReadiness(uses, rows, channelIds);
  if (!isEnabled || status !== 'ready' || readiness.state === 'ready') {
    return null;
  }
  if (readiness.state === 'pending') {
    return <Notice icon="clock" title={title} text={t('readiness.pending')} />;
  }
  const text = t(`readiness.${readiness.state}`);
  if (!can('templates.edit')) {
    return <Notice tone="warning" title={title} text={`${text} ${t('readiness.askAdmin')}`} />;
  }
  return (
    <Notice tone="warning" title={title} text={text}>
      {readiness.state === 'blocked' ? (
        <Button
          variant="outline"
          label={t('open')}
          onPress={() => navigation.navigate('Template', {templateId: readiness.templateId})}
        />
      ) : (
        <SubmitButton
          variant="outline"
          isBusy={submission.isBusy}
          onSubmit={channelId => submission.run({uses: [...uses], channelId})}
        />
      )}
    </Notice>
  );
}
