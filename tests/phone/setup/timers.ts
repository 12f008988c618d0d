const running = new Set<NodeJS.Timeout>();

/** Timers are real. They are only listed, so that a killed app's can be stopped. */
export function trackTimers() {
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const start = globalThis[name];
    const tracked = (...args: Parameters<typeof setTimeout>) => {
      const timer = start(...args);
      running.add(timer);
      return timer;
    };
    Object.assign(globalThis, { [name]: tracked });
  }
}

export function stopTimers() {
  for (const timer of running) clearTimeout(timer);
  running.clear();
}
