import type { ServerFrame } from '@fishing-chart/core/api/messages';
import type { WebSocket } from '@fastify/websocket';

/** The application's own codes are 4000 plus the matching HTTP status. */
export const CLOSE_CODES = {
  tryAgainLater: 1013,
  unauthorized: 4401,
  notMember: 4404,
  tooManySockets: 4429,
};

const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

/** Drops a client that reads too slowly. It catches up when it reconnects. */
export function sendFrame(sockets: Iterable<WebSocket>, frame: ServerFrame): void {
  const json = JSON.stringify(frame);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(json);
  }
}

export function closeSockets(sockets: Iterable<WebSocket>, code: number): void {
  for (const socket of sockets) socket.close(code);
}
