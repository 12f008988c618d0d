import { useRef, useState } from 'react';

/** Runs `onPress`, and ignores further taps until the promise that it returns has settled. */
export function useSinglePress(onPress: () => unknown) {
  // The ref stops a second tap that lands before the state has been drawn.
  const isRunning = useRef(false);
  const [running, setRunning] = useState(false);

  async function press() {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setRunning(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setRunning(false);
    }
  }

  return { running, press: () => void press() };
}
