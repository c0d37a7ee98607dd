import {StandardTemplatesNotice} from '@features/templates/components/StandardTemplatesNotice';
import {useAgendaText} from '../locales';

const appointmentUses = ['confirmation', 'reminder', 'cancellation'] as const;

export function ReminderTemplatesNotice() {
  const t = useAgendaText();
  return <StandardTemplatesNotice uses={appointmentUses} title={t('notices.needApproval')} />;
}
