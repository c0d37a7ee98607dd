import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {StyleSheet} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import type {Media} from '@core/device/Media';
import {Refusal} from '@domain/kernel/Refusal';
import {removeAccents} from '@domain/search/searchKeys';
import {phoneAudio} from './audio';
import {localFileAt, pathOf} from './localFile';

/** The server reads no HEIC, and keeps no more pixels than these. */
const photoOptions = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 2048,
  compressImageMaxHeight: 2048,
  compressImageQuality: 0.85,
} as const;

/** Both pickers reject when the person backs out. */
function unlessCancelled(error: unknown): null {
  const {code}: {code?: string} = Object(error);
  if (code === 'E_PICKER_CANCELLED' || code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw code === 'E_NO_LIBRARY_PERMISSION' || code === 'E_NO_CAMERA_PERMISSION'
    ? new Refusal('permission-denied')
    : error;
}

/** Safe in a `file://` URL without escaping: `Cotización 1.pdf` becomes `Cotizacion-1.pdf`. */
const toAsciiFileName = (name: string) => removeAccents(name).replace(/[^\w.-]+/g, '-');

export const phoneMedia: Media = {
  ...phoneAudio,

  async pickPhoto(source) {
    const photo = await (
      source === 'camera'
        ? ImagePicker.openCamera(photoOptions)
        : ImagePicker.openPicker(photoOptions)
    ).catch(unlessCancelled);
    return photo && {uri: photo.path, name: 'photo.jpg', mimeType: photo.mime, size: photo.size};
  },

  async pickSpreadsheet() {
    // Android gives CSV files many different types, so none is ruled out.
    const [picked] = (await pick({type: [types.allFiles]}).catch(unlessCancelled)) ?? [];
    if (!picked) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: 'import.csv'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return localFileAt(copy.localUri, picked.name ?? 'import.csv', 'text/csv');
  },

  async upload(url, {uri}) {
    const response = await BlobUtil.fetch(
      'POST',
      url,
      {'Content-Type': 'application/octet-stream'},
      BlobUtil.wrap(pathOf(uri)),
    );
    return {status: response.info().status, body: await response.text()};
  },

  async shareFile({url, name, mimeType}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${toAsciiFileName(name)}`;
    const response = await BlobUtil.config({path})
      .fetch('GET', url)
      .catch(() => {
        throw new Refusal('offline');
      });
    if (response.info().status !== 200) {
      throw new Refusal('file-expired');
    }
    await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  },

  // The library's default is to trust any certificate.
  PdfView: ({url}) => <Pdf source={{uri: url}} trustAllCerts={false} style={styles.pdf} />,
};

const styles = StyleSheet.create({pdf: {flex: 1}});
