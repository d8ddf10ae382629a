import { useRef, useState } from 'react';
import { describeApiError } from '../../../data/apiErrors';
import { UserFacingError } from '../../../data/UserFacingError';
import { useToaster } from '../../../ui/Toast';

export const NO_SIGNAL_MESSAGE = 'Sign-in needs signal.';

/** Runs one request at a time, from a button or the return key, and keeps its failure on screen. */
export function useSignInRequest() {
  const { showError } = useToaster();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const pendingRequest = useRef<Promise<void> | null>(null);

  function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    pendingRequest.current ??= sendRequest()
      .catch((error: unknown) => {
        if (!(error instanceof UserFacingError)) return showError(error);
        setErrorMessage(describeApiError(error, NO_SIGNAL_MESSAGE));
      })
      .finally(() => (pendingRequest.current = null));
    return pendingRequest.current;
  }

  return { runRequest, errorMessage };
}
