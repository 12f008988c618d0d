import type { Unsubscribe } from './ports';

export class Channel<Message> {
  private readonly listeners = new Set<(message: Message) => void>();

  subscribe(listener: (message: Message) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  publish(message: Message): void {
    this.listeners.forEach((listener) => listener(message));
  }
}
