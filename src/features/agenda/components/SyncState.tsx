import type {CalendarLink} from '@domain/agenda/records';
import {Badge} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useAgendaText} from '../locales';

export function SyncState({link: {status, isFailing, lastSuccessAt}}: {link: CalendarLink}) {
  const t = useAgendaText();
  const format = useFormat();
  const when = lastSuccessAt ? format.dayAndTime(lastSuccessAt) : t('sync.never');
  if (status === 'revoked') {
    return <Badge tone="error" icon="alert-circle" label={t('sync.revoked')} />;
  }
  if (isFailing) {
    return <Badge tone="warning" icon="alert-triangle" label={t('sync.failing', {when})} />;
  }
  return lastSuccessAt ? (
    <Badge tone="success" icon="refresh-cw" label={t('sync.synced', {when})} />
  ) : (
    <Badge icon="refresh-cw" label={t('sync.starting')} />
  );
}
