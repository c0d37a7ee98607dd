import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import {useMemo} from 'react';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {collectionPath, type CollectionName, type RowOf} from '@domain/collections';

/** Writes this member's document in a collection with `ownerWrites`. Listeners here see it at once. */
export function useOwnDocument<Name extends CollectionName>(name: Name) {
  const {firestore} = useRuntime();
  const {uid, workspaceId} = useMembership().member;
  return useMemo(() => {
    const reference = doc(firestore, collectionPath(name, workspaceId), uid);
    return {
      write(fields: Omit<RowOf<Name>, 'id' | 'uid'>) {
        setDoc(reference, {...fields, uid}).catch(console.warn);
      },
      remove() {
        deleteDoc(reference).catch(console.warn);
      },
    };
  }, [firestore, name, workspaceId, uid]);
}
