import type {Feature} from '@server/core/Feature';
import {handOverJob} from './handOver';
import {inviteMember, joinWorkspace, resendInvite, revokeInvite} from './invites';
import {
  changeRole,
  handOverWork,
  removeMember,
  renameSelf,
  setMemberStatus,
  transferOwnership,
} from './members';
import {deleteRole, saveRole} from './roles';

export const teamFeature: Feature = {
  name: 'team',
  commands: [
    inviteMember,
    resendInvite,
    revokeInvite,
    joinWorkspace,
    changeRole,
    setMemberStatus,
    handOverWork,
    removeMember,
    transferOwnership,
    renameSelf,
    saveRole,
    deleteRole,
  ],
  jobs: [handOverJob],
};
