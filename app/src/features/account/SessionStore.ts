import { sessionSchema, type Session, type User } from '@fishing-chart/core/api/accounts';
import { computed, computedStruct, makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import { ApiClient, type Credentials } from '../../data/ApiClient';
import { RefusedError, SignInRequiredError } from '../../data/apiErrors';
import { SerialQueue } from '../../data/SerialQueue';
import type { Device } from '../../device/device';

type SessionDevice = Pick<Device, 'clock' | 'keychain' | 'network'>;

const KEYCHAIN_KEY = 'session';

const stateSchema = z.object({
  session: sessionSchema.nullable(),
  needsSignIn: z.boolean(),
  /** Refresh tokens of sign-outs that the server has not confirmed. */
  tokensToRevoke: z.array(z.string()),
  /** Deleted accounts whose data is still on the device. */
  userIdsToErase: z.array(z.string()),
});
type State = z.infer<typeof stateSchema>;

const INITIAL_STATE: State = {
  session: null,
  needsSignIn: false,
  tokensToRevoke: [],
  userIdsToErase: [],
};

/** Who is signed in on this device. No refusal from the server ever clears `user`. */
export class SessionStore {
  /** Sends no token. */
  readonly publicApi: ApiClient;
  isConnected = true;

  private readonly refreshesByToken = new Map<string, Promise<void>>();
  private readonly updates = new SerialQueue();

  private constructor(
    private readonly device: SessionDevice,
    private state: State,
  ) {
    this.publicApi = new ApiClient(device);
    makeObservable<this, 'state'>(this, {
      state: observableRef,
      isConnected: observableRef,
      user: computedStruct,
      needsSignIn: computed,
    });
  }

  /** Restores the session from the keychain, without waiting for the network. */
  static async open(device: SessionDevice): Promise<SessionStore> {
    const json = await device.keychain.getSecret(KEYCHAIN_KEY);
    const state = json === null ? INITIAL_STATE : stateSchema.parse(JSON.parse(json));
    const store = new SessionStore(device, state);
    device.network.watchConnectivity((isConnected) => {
      runInAction(() => (store.isConnected = isConnected));
      if (isConnected) void store.revokeTokens();
    });
    void store.revokeTokens();
    return store;
  }

  get user(): User | null {
    return this.state.session?.user ?? null;
  }

  /** The server no longer accepts the session. `user` stays set, so the app works offline. */
  get needsSignIn(): boolean {
    return this.state.needsSignIn;
  }

  /** A client that only ever sends `userId`'s token, whoever signs in later. */
  createApiClient(userId: string): ApiClient {
    return new ApiClient(this.device, this.getCredentials(userId));
  }

  getCredentials(userId: string): Credentials {
    return {
      getAccessToken: () => this.getSession(userId).accessToken,
      refreshAccessToken: async (rejectedToken) => {
        const session = this.getSession(userId);
        if (session.accessToken === rejectedToken) await this.joinRefresh(session);
        return this.getSession(userId).accessToken;
      },
      requireSignIn: (rejectedToken) => this.updateIfCurrent(rejectedToken, { needsSignIn: true }),
    };
  }

  async startSession(session: Session): Promise<void> {
    await this.replaceSession(session);
  }

  /** Works offline: the server is told when it is next reachable. */
  async signOut(): Promise<void> {
    await this.replaceSession(null);
  }

  /** Deletes the account on the server and signs out. `eraseDeletedAccounts` finishes the job. */
  async deleteAccount(userId: string): Promise<void> {
    await this.createApiClient(userId).sendRequest({ method: 'DELETE', path: '/auth/user' });
    await this.updateState(({ session, userIdsToErase }) => ({
      ...(session?.user.id === userId && { session: null, needsSignIn: false }),
      userIdsToErase: [...userIdsToErase, userId],
    }));
  }

  /** An account stays listed until `eraseAccount` resolves, so a crash only delays its erasure. */
  async eraseDeletedAccounts(eraseAccount: (userId: string) => Promise<void>): Promise<void> {
    for (const userId of this.state.userIdsToErase) {
      await eraseAccount(userId);
      await this.updateState(({ userIdsToErase }) => ({
        userIdsToErase: userIdsToErase.filter((id) => id !== userId),
      }));
    }
  }

  async updateUser(user: User): Promise<void> {
    await this.updateState(({ session }) =>
      session?.user.id === user.id ? { session: { ...session, user } } : {},
    );
  }

  private getSession(userId: string): Session {
    const { session, needsSignIn } = this.state;
    if (session?.user.id !== userId || needsSignIn) {
      throw new SignInRequiredError();
    }
    return session;
  }

  private async replaceSession(session: Session | null): Promise<void> {
    await this.updateState(({ session: previous, tokensToRevoke }) => ({
      session,
      needsSignIn: false,
      tokensToRevoke: previous ? [...tokensToRevoke, previous.refreshToken] : tokensToRevoke,
    }));
    void this.revokeTokens();
  }

  /** Concurrent requests share one refresh. */
  private joinRefresh(session: Session): Promise<void> {
    const { refreshToken } = session;
    const refresh =
      this.refreshesByToken.get(refreshToken) ??
      this.refreshSession(session).finally(() => this.refreshesByToken.delete(refreshToken));
    this.refreshesByToken.set(refreshToken, refresh);
    return refresh;
  }

  private async refreshSession({ accessToken, refreshToken }: Session): Promise<void> {
    try {
      const session = await this.publicApi.requestJson(
        { method: 'POST', path: '/auth/refresh', body: { refreshToken } },
        sessionSchema,
      );
      await this.updateIfCurrent(accessToken, { session });
    } catch (error) {
      if (!(error instanceof RefusedError && error.status === 401)) throw error;
      await this.updateIfCurrent(accessToken, { needsSignIn: true });
    }
  }

  /** A token that fails stays in the list for the next call. */
  private async revokeTokens(): Promise<void> {
    await Promise.allSettled(this.state.tokensToRevoke.map((token) => this.revokeToken(token)));
  }

  private async revokeToken(refreshToken: string): Promise<void> {
    await this.publicApi.sendRequest({
      method: 'POST',
      path: '/auth/signout',
      body: { refreshToken },
    });
    await this.updateState(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((token) => token !== refreshToken),
    }));
  }

  /** Ignores a late reply about a session that has since been replaced. */
  private updateIfCurrent(accessToken: string, changes: Partial<State>): Promise<void> {
    return this.updateState(({ session }) => (session?.accessToken === accessToken ? changes : {}));
  }

  /** Updates run one at a time, and each takes effect only once the keychain holds it. */
  private updateState(getChanges: (state: State) => Partial<State>): Promise<void> {
    return this.updates.enqueue(async () => {
      const state = { ...this.state, ...getChanges(this.state) };
      await this.device.keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(state));
      runInAction(() => (this.state = state));
    });
  }
}
