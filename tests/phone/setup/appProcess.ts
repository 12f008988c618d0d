/** One run of the app, from launch to kill. */
class AppProcess {
  isAlive = true;
  private readonly cleanups = new Set<() => void>();

  /** Returns a function that takes the cleanup back. */
  onKill(cleanup: () => void) {
    this.cleanups.add(cleanup);
    return () => void this.cleanups.delete(cleanup);
  }

  /** A call into the phone. A killed app makes none, and hears no more of those it made. */
  call<Result>(work: () => Result | Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      if (!this.isAlive) return;
      (async () => work())().then(
        (result) => this.isAlive && resolve(result),
        (error) => this.isAlive && reject(error),
      );
    });
  }

  subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
    const remove = () => void listeners.delete(listener);
    listeners.add(listener);
    this.onKill(remove);
    return { remove };
  }

  kill() {
    this.isAlive = false;
    for (const cleanup of this.cleanups) cleanup();
  }
}

let current = new AppProcess();

export const currentProcess = () => current;

export function killProcess() {
  const killed = current;
  current = new AppProcess();
  killed.kill();
}
