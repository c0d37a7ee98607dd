import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import type {Media} from '@core/device/Media';
import {Refusal} from '@domain/kernel/Refusal';
import {localFileAt} from './localFile';
import {requirePermission} from './requirePermission';

export const phoneAudio: Pick<Media, 'startRecording' | 'play'> = {
  async startRecording() {
    await requirePermission('microphone');
    const sound = createSound();
    const uri = await sound.startRecorder(undefined, {
      AudioChannels: 1,
      OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
      AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
    });
    return {
      async stop() {
        await sound.stopRecorder();
        return localFileAt(uri, 'voice-note.m4a', 'audio/mp4');
      },
    };
  },

  async play(url, {onProgress, onEnd}) {
    const sound = createSound();
    sound.addPlayBackListener(({currentPosition, duration}) =>
      onProgress(currentPosition, duration),
    );
    sound.addPlaybackEndListener(onEnd);
    await sound.startPlayer(url).catch(() => {
      throw new Refusal('cannot-play');
    });
    return {
      pause: () => sound.pausePlayer().catch(console.warn),
      resume: () => sound.resumePlayer().catch(console.warn),
      stop() {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        sound.stopPlayer().catch(console.warn);
      },
    };
  },
};
