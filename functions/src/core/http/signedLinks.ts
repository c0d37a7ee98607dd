import type {Instant} from '@domain/kernel/fields';
import type {Database} from '../store/Database';
import {automatic, type Scope} from '../store/Unit';

interface Claims<Subject> {
  workspaceId: string;
  subject: Subject;
  expiresAt: Instant;
}

/**
 * Public links that serve one purpose and expire. `Subject` is what one is about, such as a
 * quote's id; it travels encrypted in the address.
 */
export function signedLinks<Subject>(purpose: string) {
  function tokenFor(
    {workspace, services}: Pick<Scope, 'workspace' | 'services'>,
    subject: Subject,
    expiresAt: Instant,
  ) {
    return services.vault.seal([workspace.id, subject, expiresAt], `link/${purpose}`);
  }

  function read({services}: Database, token: string): Claims<Subject> | null {
    try {
      const [workspaceId, subject, expiresAt] = services.vault.open(token, `link/${purpose}`) as [
        string,
        Subject,
        Instant,
      ];
      return expiresAt > services.clock() ? {workspaceId, subject, expiresAt} : null;
    } catch {
      return null;
    }
  }

  return {
    /** For the router. */
    path: `/${purpose}/:token` as const,
    tokenFor,
    read,
    urlFor: (...about: Parameters<typeof tokenFor>) =>
      `${about[0].services.publicUrl}/${purpose}/${tokenFor(...about)}`,
    /** Null for a link that is forged, expired, or of a deleted workspace. */
    async open(
      database: Database,
      token: string,
    ): Promise<{scope: Scope; subject: Subject} | null> {
      const claims = read(database, token);
      const scope = claims && (await database.open(claims.workspaceId, automatic('customer')));
      return scope && {scope, subject: claims.subject};
    },
  };
}
