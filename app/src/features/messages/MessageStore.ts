import type { ServerFrame } from '@fishing-chart/core/api/messages';
import { reaction } from 'mobx';
import { LiveQuery } from '../../data/LiveQuery';
import type { RecordStore } from '../../data/records/RecordStore';
import { RetryLoop } from '../../data/sync/RetryLoop';
import type { SyncEngine } from '../../data/sync/SyncEngine';
import type { Unsubscribe } from '../../device/subscription';
import type { SessionStore } from '../account/SessionStore';
import { CrewApi } from '../crews/CrewApi';
import { MessageCache, type StoredConversation } from './data/MessageCache';
import { MessageOutbox } from './data/MessageOutbox';
import { MessageSocket, type MessagesDevice } from './data/MessageSocket';
import { MessageSynchronizer } from './data/MessageSynchronizer';
import { advanceMarker } from './data/messageWrites';

interface MessageDependencies {
  device: MessagesDevice;
  session: SessionStore;
  records: RecordStore;
  sync: SyncEngine;
  userId: string;
}

/** The account's conversations, kept current by the socket and by catching up over HTTP. */
export class MessageStore {
  readonly conversations: LiveQuery<StoredConversation[]>;
  readonly outbox: MessageOutbox;
  readonly crews: CrewApi;
  /** Its `isRunning` and `lastError` are observable. */
  readonly catchUpLoop: RetryLoop;

  private readonly synchronizer: MessageSynchronizer;
  private readonly socket: MessageSocket;
  private readonly subscriptions: Unsubscribe[];

  private constructor(
    { device, session, records, sync, userId }: MessageDependencies,
    readonly cache: MessageCache,
  ) {
    const api = session.createApiClient(userId);
    this.conversations = new LiveQuery(() => cache.listConversations(), device.crashReporter);
    this.outbox = new MessageOutbox(records, sync, api, userId);
    this.crews = new CrewApi(api, () => this.refreshConversations());
    this.synchronizer = new MessageSynchronizer(cache, api, userId);
    this.catchUpLoop = new RetryLoop(device, () => this.synchronizer.catchUp());
    this.socket = new MessageSocket(device, session.getCredentials(userId), {
      onFrame: (frame) => void this.handleFrame(frame).catch(this.requestCatchUp),
      // This refreshes an expired token, and stands in for pushes where sockets are blocked.
      onFailure: this.requestCatchUp,
    });

    const reconnect = (isAvailable: boolean) => {
      this.socket.reconnect();
      if (isAvailable) void this.catchUpLoop.runNow();
    };
    this.subscriptions = [
      this.conversations.start(),
      // The server is reachable again, so queued messages need not wait out their backoff.
      reaction(
        () => !this.catchUpLoop.lastError,
        (hasRecovered) => hasRecovered && void sync.syncNow(),
      ),
      device.lifecycle.watchForeground(reconnect),
      device.network.watchConnectivity(reconnect),
      reaction(() => !session.needsSignIn, reconnect, { fireImmediately: true }),
    ];
  }

  /** Call it before `sync.start()`. */
  static async open(dependencies: MessageDependencies): Promise<MessageStore> {
    const cache = await MessageCache.open(dependencies.records, dependencies.userId);
    return new MessageStore(dependencies, cache);
  }

  get unreadCount(): number {
    return this.conversations.result?.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
  }

  findConversation(conversationId: string): StoredConversation | undefined {
    return this.conversations.result?.find(({ id }) => id === conversationId);
  }

  /** Covers only what the device has received. */
  async markRead(conversationId: string): Promise<void> {
    const state = await this.cache.getSyncState(conversationId);
    if (!state) return;
    await this.storeReadMarker(conversationId, state.syncedUntilMs);
    this.synchronizer
      .sendReadMarker(conversationId, state.syncedUntilMs)
      .catch(this.requestCatchUp);
  }

  loadOlderMessages(conversationId: string): Promise<void> {
    return this.synchronizer.loadOlderPage(conversationId);
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.catchUpLoop.stop();
    this.socket.stop();
  }

  /** The remedy for any failed step: it retries with backoff, and reports unexpected errors. */
  private readonly requestCatchUp = () => this.catchUpLoop.requestRun();

  private async refreshConversations(): Promise<void> {
    await this.synchronizer.refreshConversations().then(this.requestCatchUp, this.requestCatchUp);
    await this.conversations.run();
  }

  private async handleFrame(frame: ServerFrame): Promise<void> {
    if (frame.type === 'ready' || frame.type === 'changed') {
      await this.catchUpLoop.runNow();
    } else if (frame.type === 'read') {
      await this.storeReadMarker(frame.conversationId, frame.readUntilMs);
    } else if (frame.type === 'message') {
      const isStored = await this.synchronizer.storePushedMessage(
        frame.message,
        frame.previousEventMs,
      );
      if (!isStored) await this.catchUpLoop.runNow();
    }
  }

  private storeReadMarker(conversationId: string, readUntilMs: number): Promise<void> {
    return this.cache.runTransaction((transaction) =>
      advanceMarker(transaction, conversationId, 'read_until_ms', readUntilMs),
    );
  }
}
