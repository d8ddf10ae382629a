import { useRef, useState } from 'react';
import { useToaster } from './Toast';

/**
 * Wraps a press handler. While a returned promise is pending, further presses are ignored, so a
 * double tap saves once. An error, thrown or rejected, is shown to the user: left uncaught in a
 * press handler, it would terminate a release build.
 */
export function useAction<Args extends unknown[]>(handler: (...args: Args) => unknown) {
  const { showError } = useToaster();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    try {
      const result = handler(...args);
      if (!(result instanceof Promise)) return;
      updatePending(true);
      result.catch(showError).finally(() => updatePending(false));
    } catch (error) {
      showError(error);
    }
  }

  return { runAction, isPending };
}
