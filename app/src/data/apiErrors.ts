/** No reply came from our server: no signal, a timeout, or a page from a proxy or captive portal. */
export class UnreachableError extends Error {}

/** The server replied with an error. `message` is the server's, and can be shown to the user. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** The client's account has no valid session. Queues pause until the user signs in again. */
export class SignInRequiredError extends Error {}

/** Text for the user. `unreachableMessage` names what needs signal: "Sign-in needs signal." */
export function describeApiError(error: unknown, unreachableMessage: string): string {
  if (error instanceof UnreachableError) return unreachableMessage;
  if (error instanceof RefusedError) return error.message;
  if (error instanceof SignInRequiredError) return 'Sign in again first, in Settings.';
  return 'Something went wrong. Try again.';
}
