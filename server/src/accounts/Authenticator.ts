import type {
  PasswordReset,
  PasswordSignIn,
  PhoneSignIn,
  Session,
  SignUp,
} from '@fishing-chart/core/api/accounts';
import { formatDate } from '@fishing-chart/core/format/time';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { HttpError } from '../http/HttpError';
import { TERMS_VERSION } from '../legal/termsPage';
import { listLostPeriods } from '../restore/lostPeriods';
import { FAILURES_PER_CLIENT, WRONG_PASSWORDS_PER_EMAIL } from './limits';
import { hashPassword, verifyPassword } from './passwords';
import { findUser, insertUser } from './users';
import { createInvalidCodeError, type VerificationCodes } from './VerificationCodes';

const DEFAULT_DISPLAY_NAME = 'Skipper';

/** Both requests that create an account are valid only with `hasAcceptedTerms`. */
function createSignUpColumns(nowMs: number) {
  const time = new Date(nowMs);
  return { created_at: time, terms_version: TERMS_VERSION, terms_accepted_at: time };
}

/** The same for every address, so that it does not reveal who has an account. */
async function createInvalidCredentialsError(database: Database): Promise<HttpError> {
  const lastRestoreMs = (await listLostPeriods(database)).at(-1)?.untilMs;
  const hint = lastRestoreMs
    ? ` All passwords were cleared on ${formatDate(lastRestoreMs)}. If yours is older, tap “Forgot password?”`
    : '';
  return new HttpError(401, 'invalid_credentials', `That e-mail or password is wrong.${hint}`);
}

/** Exchanges a password or a one-time code for a session. */
export class Authenticator {
  constructor(
    private readonly context: ServerContext,
    private readonly codes: VerificationCodes,
  ) {}

  /** The password arrives with the code, so nobody can set one for an address they do not hold. */
  async signUp(
    { email, code, password, displayName }: SignUp,
    clientKey: string,
  ): Promise<Session> {
    const { database, sessions, now } = this.context;
    await this.codes.redeemCode({ purpose: 'sign_up', recipient: email, clientKey }, code);
    const user = await insertUser(database, {
      display_name: displayName,
      email,
      password_hash: await hashPassword(password),
      ...createSignUpColumns(now()),
    });
    if (!user) throw createInvalidCodeError();
    return sessions.createSession(user);
  }

  async signInWithPassword(
    { email, password }: PasswordSignIn,
    clientKey: string,
  ): Promise<Session> {
    const { database, rateLimiter, sessions } = this.context;
    await rateLimiter.countRequest(FAILURES_PER_CLIENT, clientKey);
    await rateLimiter.countRequest(WRONG_PASSWORDS_PER_EMAIL, email);

    const user = await findUser(database, 'email', email);
    const isCorrect = await verifyPassword(user?.password_hash ?? null, password);
    if (!user || !isCorrect) throw await createInvalidCredentialsError(database);

    await rateLimiter.refundRequest(WRONG_PASSWORDS_PER_EMAIL, email);
    await rateLimiter.refundRequest(FAILURES_PER_CLIENT, clientKey);
    return sessions.createSession(user);
  }

  async signInWithPhone(
    { phone, code, displayName }: PhoneSignIn,
    clientKey: string,
  ): Promise<Session> {
    const { database, sessions, now } = this.context;
    await this.codes.redeemCode({ purpose: 'sign_in', recipient: phone, clientKey }, code);
    const user =
      (await findUser(database, 'phone', phone)) ??
      (await insertUser(database, {
        display_name: displayName || DEFAULT_DISPLAY_NAME,
        phone,
        ...createSignUpColumns(now()),
      }));
    if (!user) throw createInvalidCodeError();
    return sessions.createSession(user);
  }

  /** Ends the account's other sessions. */
  async resetPassword(
    { email, code, password }: PasswordReset,
    clientKey: string,
  ): Promise<Session> {
    const { database, sessions } = this.context;
    await this.codes.redeemCode({ purpose: 'password_reset', recipient: email, clientKey }, code);
    const passwordHash = await hashPassword(password);
    const user = await database.transaction().execute(async (transaction) => {
      const updatedUser = await transaction
        .updateTable('users')
        .set({ password_hash: passwordHash })
        .where('email', '=', email)
        .returningAll()
        .executeTakeFirstOrThrow(() => createInvalidCodeError());
      await transaction.deleteFrom('sessions').where('user_id', '=', updatedUser.id).execute();
      return updatedUser;
    });
    return sessions.createSession(user);
  }
}
