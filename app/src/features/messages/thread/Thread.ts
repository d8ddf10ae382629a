import { MESSAGE_PAGE_SIZE } from '@fishing-chart/core/api/messages';
import { action, makeObservable, observable, runInAction } from 'mobx';
import { LiveQuery } from '../../../data/LiveQuery';
import type { CrashReporter } from '../../../device/crashReporter';
import type { StoredMessage } from '../data/MessageCache';
import type { MessageStore } from '../MessageStore';

/** An open conversation's newest messages. It pages back through the device's, then the server's. */
export class Thread {
  readonly query: LiveQuery<StoredMessage[]>;
  historyStatus: 'idle' | 'loading' | 'failed' = 'idle';

  private limit = MESSAGE_PAGE_SIZE;

  constructor(
    private readonly store: MessageStore,
    private readonly conversationId: string,
    crashReporter: CrashReporter,
  ) {
    makeObservable<this, 'limit'>(this, {
      historyStatus: observable,
      limit: observable,
      loadOlderMessages: action,
    });
    this.query = new LiveQuery(
      () => store.cache.listMessages(conversationId, this.limit),
      crashReporter,
    );
  }

  get hasOlderMessages(): boolean {
    return this.isAtLimit || !!this.store.findConversation(this.conversationId)?.hasOlderMessages;
  }

  async loadOlderMessages(): Promise<void> {
    if (!this.hasOlderMessages || this.historyStatus === 'loading') return;
    const mayHaveCachedMessages = this.isAtLimit;
    this.limit = (this.query.result?.length ?? 0) + MESSAGE_PAGE_SIZE;
    if (mayHaveCachedMessages) await this.query.run();
    if (this.isAtLimit) return;

    runInAction(() => (this.historyStatus = 'loading'));
    await this.store.loadOlderMessages(this.conversationId).then(
      action(() => (this.historyStatus = 'idle')),
      action(() => (this.historyStatus = 'failed')),
    );
  }

  private get isAtLimit(): boolean {
    return this.query.result?.length === this.limit;
  }
}
