export default {
  workspaces: {read: 'members'},
  members: {read: 'members'},
  roles: {read: 'members'},
  auditEntries: {read: ['admin.audit']},
  failedJobs: {read: ['admin.workspace']},
  ownerships: {read: 'nobody'},
  jobs: {read: 'nobody'},
  timers: {read: 'nobody'},
  secrets: {read: 'nobody'},
  receipts: {read: 'nobody'},
  allowances: {read: 'nobody'},
};
