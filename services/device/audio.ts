import { Audio } from 'expo-av';
import { limits } from '@/domain/limits';
import type { Capture } from '../ports';
import { AUDIO_BITS_PER_SECOND, EmptyCaptureError, type Recording } from './capturing';

const STATUS_EVERY_MS = 250;

const speech = { extension: '.m4a', sampleRate: 44_100, numberOfChannels: 1, bitRate: AUDIO_BITS_PER_SECOND };

/** AAC in MPEG-4 on both phones, which the lead's browser can play. */
const options: Audio.RecordingOptions = {
  android: {
    ...speech,
    outputFormat: Audio.AndroidOutputFormat.MPEG_4,
    audioEncoder: Audio.AndroidAudioEncoder.AAC,
  },
  ios: { ...speech, outputFormat: Audio.IOSOutputFormat.MPEG4AAC, audioQuality: Audio.IOSAudioQuality.HIGH },
  web: {},
};

/** While recording is allowed, iOS plays sound through the earpiece. */
const allowRecording = (allowsRecordingIOS: boolean) =>
  Audio.setAudioModeAsync({ allowsRecordingIOS, playsInSilentModeIOS: true });

/** Lets evidence be heard with the ring switch on silent. */
export const preparePlayback = (): Promise<void> => allowRecording(false);

export async function startAudio(): Promise<Recording> {
  await allowRecording(true);
  const { recording } = await Audio.Recording.createAsync(options, null, STATUS_EVERY_MS);
  let recordedMs = 0;
  let stop = () => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  // The recorder has no limit of its own, and iOS only pauses it for a call.
  recording.setOnRecordingStatusUpdate(({ isRecording, durationMillis }) => {
    recordedMs = Math.max(recordedMs, durationMillis);
    if (!isRecording || recordedMs >= limits.audioSeconds * 1000 - STATUS_EVERY_MS) stop();
  });

  async function finish(): Promise<Capture> {
    await stopped;
    try {
      await recording.stopAndUnloadAsync();
    } catch (error) {
      // Android stopped before any sound was written. After any other failure the file may still be whole.
      if ((error as { code?: string }).code === 'E_AUDIO_NODATA') throw new EmptyCaptureError();
    }
    // The recording matters more than the speaker, and playback sets the mode again.
    await allowRecording(false).catch(() => undefined);
    const uri = recording.getURI();
    if (!uri) throw new EmptyCaptureError();
    const durationS = Math.min(limits.audioSeconds, Math.max(1, Math.round(recordedMs / 1000)));
    return { kind: 'audio', uri, mimeType: 'audio/mp4', durationS };
  }

  return { finished: finish(), stop };
}
