import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { Capture } from '../ports';
import { EmptyCaptureError } from './capturing';
import { discardCapture } from './media';
import { fitPhoto } from './photoFit';

/** A decoded photo is some 50 MB, too much to leave to the garbage collector between shots. */
async function render(context: ImageManipulatorContext) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Decoding applies the rotation tag and saving drops it, so the result is upright in every viewer. */
export async function shrinkPhoto(uri: string): Promise<Capture> {
  const original = new File(uri);
  if (!original.exists || !original.size) throw new EmptyCaptureError();
  const upright = await render(ImageManipulator.manipulate(uri));
  try {
    return await fitPhoto(upright, async (size, compress) => {
      const resized = await render(ImageManipulator.manipulate(upright).resize(size));
      try {
        const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress });
        return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
      } finally {
        resized.release();
      }
    });
  } finally {
    upright.release();
    discardCapture(uri);
  }
}
