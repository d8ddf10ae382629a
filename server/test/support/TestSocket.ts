import type { Message, ServerFrame } from '@fishing-chart/core/api/messages';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A client of `/ws/messages` that records what it receives. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  readonly closeCode: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.frames.push(JSON.parse(String(data))));
    this.closeCode = new Promise((resolve) => socket.once('close', resolve));
  }

  /** Connects without authenticating. */
  static async connect(serverUrl: string, query = '') {
    const client = new TestSocket(new WebSocket(`${serverUrl}/ws/messages?${query}`));
    await once(client.socket, 'open');
    return client;
  }

  /** Resolves once the server has sent `ready`, which other frames may precede, or has closed. */
  static async subscribe(
    serverUrl: string,
    { accessToken }: { accessToken: string },
    conversationId?: string,
  ) {
    const client = await TestSocket.connect(
      serverUrl,
      conversationId && `conversation_id=${conversationId}`,
    );
    client.socket.send(JSON.stringify({ accessToken }));
    await Promise.race([client.waitUntilReady(), client.closeCode]);
    return client;
  }

  get messages(): Message[] {
    return this.frames.flatMap((frame) => (frame.type === 'message' ? [frame.message] : []));
  }

  async waitForMessages(count: number): Promise<Message[]> {
    while (this.messages.length < count) await once(this.socket, 'message');
    return this.messages;
  }

  private async waitUntilReady(): Promise<void> {
    while (!this.frames.some(({ type }) => type === 'ready')) await once(this.socket, 'message');
  }
}
