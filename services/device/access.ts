export type Device = 'camera' | 'microphone' | 'location';

export interface Access {
  /** `absent` means that there is no such device to ask for. */
  state: 'granted' | 'denied' | 'unasked' | 'absent';
  /** Whether asking would show the system's prompt. */
  canAsk: boolean;
}

/** A phone opens its settings. No page may open a browser's, so there the way is described. */
export type WayToSettings = { open(): Promise<void> } | { instructions: string };
