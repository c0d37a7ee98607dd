import type {LocalFile, Media} from '@core/device/Media';
import {Refusal} from '@domain/kernel/Refusal';

const localFileOf = (blob: Blob, name: string): LocalFile => ({
  uri: URL.createObjectURL(blob),
  name,
  mimeType: blob.type,
  size: blob.size,
});

function pick(attributes: {accept: string; capture?: string}): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', ...attributes});
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? localFileOf(file, file.name) : null);
    };
    input.click();
  });
}

const frameStyle = {flex: 1, width: '100%', border: 0};

export const browserMedia: Media = {
  pickPhoto: source =>
    pick({
      accept: 'image/jpeg,image/png,image/webp',
      ...(source === 'camera' && {capture: 'environment'}),
    }),
  pickSpreadsheet: () => pick({accept: '.csv,.tsv,.txt,text/csv'}),

  async upload(url, {uri}) {
    const body = await (await fetch(uri)).blob();
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {'Content-Type': 'application/octet-stream'},
    });
    return {status: response.status, body: await response.text()};
  },

  async shareFile({url, name}) {
    const response = await fetch(url).catch(() => {
      throw new Refusal('offline');
    });
    if (!response.ok) {
      throw new Refusal('file-expired');
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href));
  },

  PdfView: ({url, title}) => <iframe src={url} title={title} style={frameStyle} />,

  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true}).catch(() => {
      throw new Refusal('permission-denied');
    });
    // AAC where the browser has it, because iPhones play nothing else that browsers record.
    const mimeType = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'].find(type =>
      MediaRecorder.isTypeSupported(type),
    );
    const recorder = new MediaRecorder(stream, {mimeType});
    const recorded = new Promise<Blob>(resolve =>
      recorder.addEventListener('dataavailable', ({data}) => resolve(data)),
    );
    recorder.start();
    return {
      async stop() {
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        return localFileOf(await recorded, 'voice-note');
      },
    };
  },

  async play(url, {onProgress, onEnd}) {
    const audio = new Audio(url);
    audio.ontimeupdate = () =>
      onProgress(
        audio.currentTime * 1000,
        Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
      );
    audio.onended = onEnd;
    await audio.play().catch(() => {
      throw new Refusal('cannot-play');
    });
    return {pause: () => audio.pause(), resume: () => audio.play(), stop: () => audio.pause()};
  },
};
