import { useState } from 'react';
import { useSignInRequest } from './useSignInRequest';

export interface SentCode<Details> {
  /** The form's values when the code was requested. */
  details: Details;
  resend: () => Promise<void>;
  /** Returns to the form, which keeps its text. */
  discard: () => void;
}

/** The step from a form to its one-time code. `sentCode` is null until `requestCode` resolves. */
export function useCodeRequest<Details>(requestCode: (details: Details) => Promise<void>) {
  const { runRequest, errorMessage } = useSignInRequest();
  const [sentCode, setSentCode] = useState<SentCode<Details> | null>(null);

  function sendCode(details: Details): Promise<void> {
    return runRequest(async () => {
      await requestCode(details);
      setSentCode({
        details,
        resend: () => requestCode(details),
        discard: () => setSentCode(null),
      });
    });
  }

  return { sendCode, sentCode, errorMessage };
}
