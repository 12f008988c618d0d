import { useState } from 'react';
import { errorMessage } from './errorMessage';

/** Wraps a button's action, and holds why it last failed. */
export function useAttempt() {
  const [failure, setFailure] = useState<string>();
  const attempt = (action: () => unknown) => async () => {
    setFailure(undefined);
    try {
      await action();
    } catch (error) {
      setFailure(errorMessage(error));
    }
  };
  return { failure, attempt };
}
