import { UserFacingError } from './UserFacingError';

/** No reply came from our server: no signal, a timeout, or a page from a proxy or captive portal. */
export class UnreachableError extends UserFacingError {
  constructor(message = 'That needs signal. Try again when you have some.') {
    super(message);
  }
}

/** The server replied with an error. `message` is the server's. */
export class RefusedError extends UserFacingError {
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
export class SignInRequiredError extends UserFacingError {
  constructor(message = 'Sign in again first, in Settings.') {
    super(message);
  }
}

/** Text for the user. `unreachableMessage` names what needs signal: "Sign-in needs signal." */
export function describeApiError(error: unknown, unreachableMessage: string): string {
  if (error instanceof UnreachableError) return unreachableMessage;
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}
