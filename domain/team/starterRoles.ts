import type {Language} from '../kernel/fields';
import {allPermissions, permissionsByArea} from './permissions';
import type {Role} from './records';

/** The owner's role, which always holds every permission. */
export const adminRoleId = 'admin';

const names = {
  en: {admin: 'Admin', agent: 'Agent', inventory: 'Inventory'},
  es: {admin: 'Administrador', agent: 'Agente', inventory: 'Inventario'},
};

export const starterRoles = (language: Language): Role[] => [
  {id: adminRoleId, name: names[language].admin, permissions: [...allPermissions]},
  {
    id: 'agent',
    name: names[language].agent,
    permissions: [
      ...permissionsByArea.inbox,
      'contacts.view',
      'contacts.edit',
      'deals.view',
      'deals.edit',
      'quotes.edit',
      'catalogue.view',
      'inventory.view',
      'inventory.hold',
      'agenda.view',
      'agenda.book',
      'tickets.view',
      'tickets.edit',
      'knowledge.view',
    ],
  },
  {id: 'inventory', name: names[language].inventory, permissions: [...permissionsByArea.catalogue]},
];
