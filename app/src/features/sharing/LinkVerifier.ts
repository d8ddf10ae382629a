import { LINK_KEYS_PATH, linkKeysReplySchema, type LinkKey } from '@fishing-chart/core/api/links';
import { verifySpotLink, type SpotLinkResult } from '@fishing-chart/core/links/spotLink';
import { autorun } from 'mobx';
import { RefusedError, UnreachableError } from '../../data/apiErrors';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { CrashReporter } from '../../device/crashReporter';
import type { SessionStore } from '../account/SessionStore';

export type Verification = SpotLinkResult | { status: 'keys_unavailable' };

const STORAGE_KEY = 'link_keys';

/** Verifies spot links against the server's public keys, which it caches for use offline. */
export class LinkVerifier {
  constructor(
    private readonly keyValues: KeyValueStore,
    private readonly session: Pick<SessionStore, 'isConnected' | 'publicApi' | 'user'>,
    crashReporter: CrashReporter,
  ) {
    // Runs at launch, at sign-in and on regaining a connection.
    autorun(() => {
      if (!session.user || !session.isConnected) return;
      this.refreshKeys().catch((error: unknown) => crashReporter.reportError(error));
    });
  }

  /** Uses the network only if the link names a key that is not cached. */
  async verifyLink(fragment: string): Promise<Verification> {
    const cached = await this.keyValues.get(STORAGE_KEY, linkKeysReplySchema);
    const result = verifySpotLink(fragment, cached?.keys ?? []);
    if (result.status !== 'unknown_key') return result;

    const keys = await this.refreshKeys();
    return keys ? verifySpotLink(fragment, keys) : { status: 'keys_unavailable' };
  }

  /** Resolves null, and keeps the cache, if the request fails. */
  private async refreshKeys(): Promise<LinkKey[] | null> {
    try {
      const reply = await this.session.publicApi.requestJson(
        { method: 'GET', path: LINK_KEYS_PATH },
        linkKeysReplySchema,
      );
      await this.keyValues.set(STORAGE_KEY, reply);
      return reply.keys;
    } catch (error) {
      if (error instanceof UnreachableError || error instanceof RefusedError) return null;
      throw error;
    }
  }
}
