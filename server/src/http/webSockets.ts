import websocket from '@fastify/websocket';
import type { Server } from './server';

/** Clients send only a token. */
const MAX_FRAME_BYTES = 2048;

/** Must precede any hook that can refuse a request, or a refused upgrade leaves its socket open. */
export async function registerWebSockets(server: Server): Promise<void> {
  await server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A closing handshake with a phone that lost signal would hold up shutdown for 30 s.
    preClose(done) {
      for (const socket of server.websocketServer.clients) socket.terminate();
      server.websocketServer.close();
      done();
    },
  });
}
