import type { Notice } from '@/domain/schemas/pull';
import { Channel } from '../events';
import type { Unsubscribe } from '../ports';

/** How notices reach the app. A push service can stand behind it without any screen changing. */
export interface Notifier {
  /** Resolves with the address under which this device gets its notices. */
  register(): Promise<string>;
  onMessage(listener: (notice: Notice) => void): Unsubscribe;
}

/** Raises the notices that the pull brings. */
export class PullNotifier implements Notifier {
  private readonly messages = new Channel<Notice>();

  constructor(private readonly deviceId: string) {}

  register(): Promise<string> {
    return Promise.resolve(this.deviceId);
  }

  onMessage(listener: (notice: Notice) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  raise(notice: Notice): void {
    this.messages.publish(notice);
  }
}
