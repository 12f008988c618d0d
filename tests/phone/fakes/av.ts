import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createElement } from 'react';
import { Platform, View } from 'react-native';
import { codedError, emitter, newCachePath, phone, uriOf } from './state';

function status() {
  const { audio } = phone();
  if (!audio) throw codedError('E_AUDIO_NORECORDER', 'Recorder does not exist.');
  return { canRecord: true, isRecording: audio.isRecording, durationMillis: audio.recordedMs };
}

export const av = {
  ...emitter,
  async setAudioMode(mode: any) {
    if (Platform.OS === 'ios' && mode.allowsRecordingIOS && !mode.playsInSilentModeIOS) {
      throw new Error('Impossible audio mode');
    }
    phone().audioMode = mode;
  },
  async prepareAudioRecorder(options: any) {
    if (phone().permissions.microphone !== 'granted') {
      throw codedError('E_MISSING_PERMISSION', 'Missing audio recording permission.');
    }
    if (Platform.OS === 'ios' && !phone().audioMode?.allowsRecordingIOS) {
      throw codedError('E_AUDIO_AUDIOMODE', 'Recording not allowed on iOS.');
    }
    const settings = options[Platform.OS];
    const path = newCachePath('Audio', settings.extension);
    writeFileSync(path, '');
    phone().audio = { path, settings, isRecording: false, recordedMs: 0 };
    return { uri: uriOf(path), status: status() };
  },
  async startAudioRecording() {
    Object.assign(phone().audio, { isRecording: true, recordedMs: 1000 });
    return status();
  },
  getAudioRecordingStatus: async () => status(),
  async stopAudioRecording() {
    const { audio } = phone();
    audio.isRecording = false;
    if (audio.recordedMs > 0)
      writeFileSync(audio.path, phone().clips.shift() ?? randomBytes(8 * audio.recordedMs));
    else if (Platform.OS === 'android')
      throw codedError('E_AUDIO_NODATA', 'No valid audio data was received');
    return status();
  },
  async unloadAudioRecorder() {
    phone().audio = null;
  },
};

/** Decodes nothing. Its `source` prop is what a test can check. */
export const Video = (props: object) => createElement(View, { ...props, testID: 'player' });
