export interface ServerFile {
  url: string;
  headers: Record<string, string>;
}

/** What an image or a player is given. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A profile key may hold characters that a file system or a URI does not take. */
export const folderNameOf = (profileKey: string): string =>
  profileKey.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
