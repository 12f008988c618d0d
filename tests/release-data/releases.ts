import path from 'node:path';

/** One folder for each released version. */
export const RELEASES = path.resolve(__dirname, '../fixtures/releases');

export const FILES = {
  uploaded: Buffer.from('A photo that the server already has'),
  onQuestion: Buffer.from('A photo of the floor'),
  onIssue: Buffer.from('A photo of the exit'),
};
