import type { WebSocket } from '@fastify/websocket';
import { findDeliveries } from '../readMessages';
import type { MessageDatabase } from '../tables';
import type { MessageEvent, PushEvent, UserEvent } from './events';
import { CLOSE_CODES, closeSockets, sendFrame } from './frames';

interface Subscriber {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  /** Undefined subscribes to all of the user's conversations. */
  conversationId: string | undefined;
}

/** Routes events to the sockets that this process holds. */
export class Dispatcher {
  private readonly subscribersByUserId = new Map<string, Subscriber[]>();
  private readonly pendingMessages: MessageEvent[] = [];
  private isDelivering = false;

  constructor(
    private readonly database: MessageDatabase,
    private readonly onDeliveryFailure: (error: unknown) => void,
  ) {}

  getSubscribers(userId: string): Subscriber[] {
    return this.subscribersByUserId.get(userId) ?? [];
  }

  /** The socket must be open. The subscription ends when it closes. */
  addSubscriber(subscriber: Subscriber): void {
    const { socket, userId } = subscriber;
    this.subscribersByUserId.set(userId, [...this.getSubscribers(userId), subscriber]);
    socket.once('close', () => {
      const others = this.getSubscribers(userId).filter((other) => other !== subscriber);
      if (others.length > 0) this.subscribersByUserId.set(userId, others);
      else this.subscribersByUserId.delete(userId);
    });
  }

  dispatchEvent(event: PushEvent): void {
    if (event.type !== 'message') return this.dispatchUserEvent(event);
    if (!event.memberIds.some((userId) => this.subscribersByUserId.has(userId))) return;
    this.pendingMessages.push(event);
    if (!this.isDelivering) void this.deliverPendingMessages();
  }

  private dispatchUserEvent({ userId, ...event }: UserEvent): void {
    const subscribers = this.getSubscribers(userId);
    switch (event.type) {
      case 'changed':
        return sendFrame(subscribers.map(getSocket), event);
      case 'read':
        return sendFrame(this.findSockets(userId, event.conversationId), event);
      case 'removed':
        return closeSockets(this.findSockets(userId, event.conversationId), CLOSE_CODES.notMember);
      case 'session_ended':
        return closeSockets(
          subscribers.filter(({ sessionId }) => sessionId === event.sessionId).map(getSocket),
          CLOSE_CODES.unauthorized,
        );
    }
  }

  /** One query at a time keeps messages in order, and batches them under load. */
  private async deliverPendingMessages(): Promise<void> {
    this.isDelivering = true;
    while (this.pendingMessages.length > 0) {
      await this.deliverMessages(this.pendingMessages.splice(0)).catch(this.onDeliveryFailure);
    }
    this.isDelivering = false;
  }

  private async deliverMessages(events: MessageEvent[]): Promise<void> {
    const messageIds = events.map(({ messageId }) => messageId);
    const deliveriesById = await findDeliveries(this.database, messageIds);
    for (const { messageId, previousEventMs } of events) {
      const delivery = deliveriesById.get(messageId);
      if (!delivery) continue;
      const { message, viewerIds } = delivery;
      const sockets = viewerIds.flatMap((id) => this.findSockets(id, message.conversationId));
      sendFrame(sockets, { type: 'message', message, previousEventMs });
    }
  }

  private findSockets(userId: string, conversationId: string): WebSocket[] {
    return this.getSubscribers(userId)
      .filter((subscriber) => [undefined, conversationId].includes(subscriber.conversationId))
      .map(getSocket);
  }
}

function getSocket({ socket }: Subscriber): WebSocket {
  return socket;
}
