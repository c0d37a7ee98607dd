import {useMemo} from 'react';
import {useTeam} from '@core/session/useTeam';
import {useServices} from './useAgendaRecords';

/** The members who can be booked, as picker options. Those assigned to a service come first. */
export function useAgentOptions() {
  const team = useTeam();
  const services = useServices().rows;
  return useMemo(() => {
    const providerUids = new Set(services.flatMap(({agentUids}) => agentUids));
    return team
      .membersWho('agenda.book')
      .map(({uid, displayName}) => ({
        value: uid,
        label: displayName,
        isProvider: providerUids.has(uid),
      }))
      .sort((a, b) => Number(b.isProvider) - Number(a.isProvider));
  }, [team, services]);
}
