import {Refusal} from '../kernel/Refusal';
import {allPermissions, type Permission} from './permissions';

/** What a permission is useless without, beyond seeing its own kind of record. */
const furtherNeeds: Partial<Record<Permission, Permission[]>> = {
  'deals.edit': ['contacts.view', 'catalogue.view'],
  'quotes.edit': ['deals.edit', 'inventory.view'],
  'inventory.view': ['catalogue.view'],
  'agenda.book': ['contacts.view'],
  'agenda.manage': ['agenda.book'],
  'campaigns.send': ['contacts.view'],
  'templates.edit': ['campaigns.view', 'contacts.view'],
  'tickets.edit': ['contacts.view'],
  'admin.partners': ['deals.view'],
};

function needsOf(permission: Permission): Permission[] {
  const viewing = allPermissions.filter(
    each => each !== permission && each === permission.replace(/\..*/, '.view'),
  );
  return [permission, ...[...viewing, ...(furtherNeeds[permission] ?? [])].flatMap(needsOf)];
}

export function withPrerequisites(permissions: readonly Permission[]): Permission[] {
  const needed = new Set(permissions.flatMap(needsOf));
  return allPermissions.filter(each => needed.has(each));
}

/** Takes a permission away, along with those that rest on it. */
export const without = (permissions: readonly Permission[], removed: Permission) =>
  permissions.filter(each => !needsOf(each).includes(removed));

export const covers = (held: readonly Permission[], wanted: readonly Permission[]) =>
  wanted.every(each => held.includes(each));

/** Nobody gives, changes or takes away more than they hold themselves. */
export function requireCovered(held: readonly Permission[], wanted: readonly Permission[]): void {
  if (!covers(held, wanted)) {
    throw new Refusal('beyond-own-permissions');
  }
}
