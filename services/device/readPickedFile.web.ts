import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ file, uri }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  return new Uint8Array(await new Response(file).arrayBuffer());
}
