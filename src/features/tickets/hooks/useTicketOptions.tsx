import {useTeam} from '@core/session/useTeam';
import {ticketStatuses} from '@domain/tickets/records';
import {priorities, targetHours} from '@domain/tickets/sla';
import {Avatar, type Option} from '@shared/components';
import {useTicketsText} from '../locales';

export function useTicketOptions() {
  const t = useTicketsText();
  const assignees: Option<string | null>[] = [
    ...useTeam()
      .membersWho('tickets.edit')
      .map(({uid, displayName}) => ({
        value: uid,
        label: displayName,
        leading: <Avatar name={displayName} />,
      })),
    {value: null, label: t('unassigned'), leading: <Avatar name="" />},
  ];
  return {
    assignees,
    statuses: ticketStatuses.map(value => ({
      value,
      label: t(`values.tickets.${value}`),
      hint: t(`statusHint.${value}`),
    })),
    priorities: priorities.map(value => ({
      value,
      label: t(`values.tickets.${value}`),
      hint: t('sla.target', {count: targetHours[value]}),
    })),
  };
}
