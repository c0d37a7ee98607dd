export const permissionsByArea = {
  inbox: ['inbox.view', 'inbox.reply', 'inbox.assign', 'inbox.close', 'inbox.savedReplies'],
  contacts: [
    'contacts.view',
    'contacts.edit',
    'contacts.delete',
    'contacts.import',
    'contacts.export',
    'contacts.segments',
  ],
  deals: ['deals.view', 'deals.edit', 'deals.delete', 'deals.stages', 'quotes.edit'],
  catalogue: [
    'catalogue.view',
    'catalogue.edit',
    'inventory.view',
    'inventory.move',
    'inventory.hold',
    'inventory.warehouses',
  ],
  agenda: ['agenda.view', 'agenda.book', 'agenda.manage'],
  campaigns: ['campaigns.view', 'campaigns.send', 'templates.edit'],
  support: ['tickets.view', 'tickets.edit', 'knowledge.view', 'knowledge.edit'],
  reports: ['reports.view'],
  admin: [
    'admin.workspace',
    'admin.members',
    'admin.roles',
    'admin.channels',
    'admin.assistant',
    'admin.emailDomain',
    'admin.webhooks',
    'admin.partners',
    'admin.tax',
    'admin.audit',
  ],
} as const;

export type PermissionArea = keyof typeof permissionsByArea;
export type Permission = (typeof permissionsByArea)[PermissionArea][number];

export const allPermissions: readonly Permission[] = Object.values(permissionsByArea).flat();
export const permissionAreas = Object.keys(permissionsByArea) as PermissionArea[];
