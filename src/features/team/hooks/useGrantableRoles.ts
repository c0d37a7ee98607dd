import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {covers} from '@domain/team/grants';

/** The roles that this member may give, as options. */
export function useGrantableRoles() {
  const {role: own} = useMembership();
  return useTeam()
    .roles.filter(role => covers(own.permissions, role.permissions))
    .map(({id, name}) => ({value: id, label: name}));
}
