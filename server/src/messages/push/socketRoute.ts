import type { WebSocket } from '@fastify/websocket';
import { authenticationFrameSchema, HEARTBEAT_INTERVAL_MS } from '@fishing-chart/core/api/messages';
import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { once } from 'node:events';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/HttpError';
import type { Server } from '../../http/server';
import { MAX_SOCKETS_PER_USER } from '../limits';
import { listMemberIds } from '../membership';
import { addMessageTables } from '../tables';
import { Dispatcher } from './Dispatcher';
import { EventListener } from './EventListener';
import { CLOSE_CODES, closeSockets, sendFrame } from './frames';

const AUTHENTICATION_TIMEOUT_MS = 15 * SECOND_MS;

const querySchema = z.object({ conversation_id: z.uuid().toLowerCase().optional() });

/** Returns null if the first frame is late or malformed. */
async function readAccessToken(socket: WebSocket): Promise<string | null> {
  try {
    const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
    const [data] = (await once(socket, 'message', { signal })) as [Buffer];
    return authenticationFrameSchema.parse(JSON.parse(data.toString())).accessToken;
  } catch {
    return null;
  }
}

/** The ping finds dead clients. The frame lets a client, which cannot see pings, do the same. */
function sendHeartbeats(sockets: Set<WebSocket>, awaitingPong: WeakSet<WebSocket>): void {
  for (const socket of sockets) {
    if (awaitingPong.has(socket)) socket.terminate();
    awaitingPong.add(socket);
    socket.once('pong', () => awaitingPong.delete(socket));
    socket.ping();
  }
  sendFrame(sockets, { type: 'heartbeat' });
}

export function registerSocketRoute(server: Server, context: ServerContext): void {
  const database = addMessageTables(context.database);
  const { clients } = server.websocketServer;

  // A lost event may have been a message or a sign-out, so every client must start again.
  const closeAllSockets = () => closeSockets(clients, CLOSE_CODES.tryAgainLater);
  const dispatcher = new Dispatcher(database, (error) => {
    server.log.error({ err: error }, 'message delivery failed');
    closeAllSockets();
  });
  const listener = new EventListener(context.databaseUrl, {
    onEvent: (event) => dispatcher.dispatchEvent(event),
    onDisconnect: closeAllSockets,
  });

  const awaitingPong = new WeakSet<WebSocket>();
  const heartbeatTimer = setInterval(() => {
    listener.checkConnection();
    sendHeartbeats(clients, awaitingPong);
  }, HEARTBEAT_INTERVAL_MS);
  server.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.close();
  });

  async function subscribeSocket(socket: WebSocket, conversationId?: string): Promise<void> {
    const accessToken = await readAccessToken(socket);
    if (!accessToken) return socket.close(CLOSE_CODES.unauthorized);
    const { userId, sessionId } = await context.sessions.verifyAccessToken(accessToken);
    await listener.ensureListening();
    if (socket.readyState !== socket.OPEN) return;
    if (dispatcher.getSubscribers(userId).length >= MAX_SOCKETS_PER_USER) {
      return socket.close(CLOSE_CODES.tooManySockets);
    }
    dispatcher.addSubscriber({ socket, userId, sessionId, conversationId });

    // Checked after subscribing, so that no sign-out or removal falls between check and event.
    await context.sessions.verifyAccessToken(accessToken);
    if (conversationId && !(await listMemberIds(database, conversationId)).includes(userId)) {
      return socket.close(CLOSE_CODES.notMember);
    }
    sendFrame([socket], { type: 'ready' });
  }

  server.get(
    '/ws/messages',
    { websocket: true, config: { isPublic: true }, schema: { querystring: querySchema } },
    (socket, request) =>
      subscribeSocket(socket, request.query.conversation_id).catch((error: unknown) => {
        if (error instanceof HttpError) return socket.close(CLOSE_CODES.unauthorized);
        request.log.error({ err: error }, 'socket subscription failed');
        socket.close(CLOSE_CODES.tryAgainLater);
      }),
  );
}
