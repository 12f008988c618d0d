import { getDocumentAsync } from 'expo-document-picker';
import { Problem } from '@/domain/problems';
import { readPickedFile } from './readPickedFile';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Any type is offered, since phones label a CSV file as almost anything. Undefined when the user cancels. */
export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > maxBytes)
    throw new Problem('too_large', `Choose a file of at most ${maxBytes / 2 ** 20} MB.`);
  return { name: asset.name, bytes: await readPickedFile(asset) };
}
