import {useEffect, useState} from 'react';
import {useRuntime} from '../runtime/Runtime';
import {useMembership} from '../session/Membership';
import {useIsOnline} from '../state/slices';

/** The address of a stored file, once this member's pass for it has arrived. */
export function useFileUrl(
  fileId: string | null | undefined,
  size: 'full' | 'thumbnail' = 'full',
): string | undefined {
  const {filePasses, publicUrl} = useRuntime();
  const {member} = useMembership();
  const isOnline = useIsOnline();
  const [obtained, setObtained] = useState<string>();
  const current = filePasses.current(member);
  const pass = current ?? obtained;

  useEffect(() => {
    if (fileId && !current && isOnline) {
      filePasses.obtain(member).then(setObtained, console.warn);
    }
  }, [filePasses, member, fileId, current, isOnline]);

  return fileId && pass ? `${publicUrl}/files/${fileId}?size=${size}&pass=${pass}` : undefined;
}
