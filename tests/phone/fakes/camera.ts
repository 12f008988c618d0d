import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { makeJpeg } from './pictures';
import { codedError, emitter, newCachePath, phone, readPermission, requestPermission, uriOf } from './state';

export const cameraManager = {
  ...emitter,
  getCameraPermissionsAsync: () => readPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => readPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

async function takePicture() {
  const shade = (phone().nextName * 40) % 256;
  const bytes = phone().photos.shift() ?? (await makeJpeg({ colourAt: () => [shade, 120, 183] }));
  const path = phone().reusesPhotoName ? join(phone().cache, 'photo.jpg') : newCachePath('Camera', '.jpg');
  writeFileSync(path, bytes);
  return { uri: uriOf(path), format: 'jpg' };
}

function record(props: any, options: any) {
  return new Promise((resolve, reject) => {
    if (props.mode !== 'video') throw codedError('E_RECORDING_FAILED', 'Starting video recording failed');
    if (Platform.OS === 'android' && !props.mute && phone().permissions.microphone !== 'granted') {
      throw codedError('ERR_MISSING_PERMISSIONS', 'Missing permissions: android.permission.RECORD_AUDIO');
    }
    phone().video = {
      settings: {
        ...options,
        videoQuality: props.videoQuality,
        videoBitrate: props.videoBitrate,
        mute: props.mute,
      },
      finish() {
        const path = newCachePath('Camera', Platform.OS === 'ios' ? '.mov' : '.mp4');
        writeFileSync(path, phone().clips.shift() ?? randomBytes(300_000));
        phone().video = null;
        resolve({ uri: uriOf(path) });
      },
      fail(message = 'Video recording failed') {
        phone().video = null;
        reject(codedError('ERR_CAMERA_RECORDING_FAILED', message));
      },
    };
  });
}

/** The native view beneath CameraView. */
export function NativeCamera({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({
    takePicture,
    record: (options: unknown) => record(props, options),
    stopRecording: async () => phone().video?.finish(),
  }));
  const { onCameraReady, onMountError } = props;
  useEffect(() => {
    if (phone().permissions.camera === 'granted') onCameraReady();
    else onMountError({ nativeEvent: { message: 'Camera permissions not granted' } });
    // As on iOS, a recording whose view goes away is lost.
    return () => phone().video?.fail('Camera unmounted during recording');
  }, [onCameraReady, onMountError]);
  return createElement(View, { testID: 'camera' });
}
