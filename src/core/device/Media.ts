import type {ComponentType} from 'react';
import type {FileLink} from '@domain/files/records';

/** A file on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export interface Recording {
  stop(): Promise<LocalFile>;
}

export interface PlaybackListener {
  /** In milliseconds. The length is 0 while it is unknown. */
  onProgress(position: number, length: number): void;
  onEnd(): void;
}

export interface Playback {
  pause(): void;
  resume(): void;
  stop(): void;
}

/** Pickers give null when the person backs out. A denied permission is the refusal `permission-denied`. */
export interface Media {
  pickPhoto(source: 'library' | 'camera'): Promise<LocalFile | null>;
  pickSpreadsheet(): Promise<LocalFile | null>;
  /** Posts the file's bytes as they are. Rejects only when no answer came. */
  upload(url: string, file: LocalFile): Promise<{status: number; body: string}>;
  /** Opens the share sheet on a phone, and downloads in the portal. */
  shareFile(file: FileLink): Promise<void>;
  PdfView: ComponentType<{url: string; title: string}>;
  startRecording(): Promise<Recording>;
  play(url: string, listener: PlaybackListener): Promise<Playback>;
}
