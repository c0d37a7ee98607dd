import {useRef} from 'react';
import type {LocalFile} from '@core/device/Media';
import {useUpload} from '@core/files/useUpload';
import type {FilePurpose} from '@domain/files/records';

/** Gives the same id for the same file, so that a command which is tried again counts as a repeat. */
export function useUploadOnce(purpose: FilePurpose) {
  const upload = useUpload(purpose);
  const last = useRef<{file: LocalFile; id: string}>(null);
  return async (file: LocalFile) => {
    if (last.current?.file !== file) {
      last.current = {file, id: (await upload(file)).id};
    }
    return last.current.id;
  };
}
