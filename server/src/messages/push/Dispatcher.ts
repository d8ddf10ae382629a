import type { WebSocket } from '@fastify/websocket';
import { findVisibleMessage } from '../readMessages';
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
  /** Chained, so that a message that must first be read is not overtaken. */
  private lastDelivery = Promise.resolve();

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
    if (!event.viewerIds.some((userId) => this.subscribersByUserId.has(userId))) return;
    this.lastDelivery = this.lastDelivery
      .then(() => this.deliverMessage(event))
      .catch(this.onDeliveryFailure);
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

  private async deliverMessage(event: MessageEvent): Promise<void> {
    const { messageId, viewerIds, previousEventMs } = event;
    const message =
      event.message ?? (await findVisibleMessage(this.database, viewerIds, messageId));
    if (!message) return;
    const sockets = viewerIds.flatMap((id) => this.findSockets(id, message.conversationId));
    sendFrame(sockets, { type: 'message', message, previousEventMs });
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
