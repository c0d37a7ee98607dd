import type {Unit} from '../store/Unit';

type Reader = Pick<Unit, 'store' | 'services'> & {workspace: {id: string}};

const placeOf = ({workspace}: Reader, id: string) => `${workspace.id}/secrets/${id}`;

export function writeSecret(unit: Unit, id: string, value: unknown): void {
  unit.store.secrets.overwrite({id, sealed: unit.services.vault.seal(value, placeOf(unit, id))});
}

/** The encryption is authenticated, so what opens is what `writeSecret` was given under this id. */
export async function readSecret<Value>(unit: Reader, id: string): Promise<Value | null> {
  const secret = await unit.store.secrets.get(id);
  return secret && (unit.services.vault.open(secret.sealed, placeOf(unit, id)) as Value);
}
