import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the print sheet as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(bytes: Uint8Array, fileName: string): Promise<void> {
  // Left in the cache, since the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
