import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { emitter, phone } from './state';

export const keepAwake = {
  ...emitter,
  activate: async (tag: string) => void phone().keptAwake.add(tag),
  deactivate: async (tag: string) => void phone().keptAwake.delete(tag),
};

export const haptics = {
  impactAsync: async () => {},
  notificationAsync: async () => {},
  selectionAsync: async () => {},
  performHapticsAsync: async () => {},
};

export const print = {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  print: async ({ html }: { html: string }) => void phone().printed.push(html),
};

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    const path = fileURLToPath(uri);
    phone().shared.push({ name: basename(path), bytes: readFileSync(path), mimeType });
  },
};

export const openSettings = async () => void (phone().settingsOpened += 1);
