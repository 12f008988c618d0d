import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readPickedFile = (asset: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(asset.uri).bytes();
