import BlobUtil from 'react-native-blob-util';
import type {LocalFile} from '@core/device/Media';

/** Pickers give `file://` addresses, and the file library takes plain paths. */
export const pathOf = (uri: string) =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

export async function localFileAt(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const {size} = await BlobUtil.fs.stat(pathOf(uri));
  return {uri, name, mimeType, size: Number(size)};
}
