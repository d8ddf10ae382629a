import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const STALL_FRACTION = 0.7;

/** A loopback proxy that carries one region's files from the real server to a phone, badly. */
export class FaultyLink {
  /** `stall` holds the connection open after 70% of each file; `corrupt` flips one bit. */
  fault: 'stall' | 'corrupt' | null = null;
  /** How far into its file each request started, from 0 to 1. */
  readonly startFractions: number[] = [];

  private readonly proxy = createServer((request, response) =>
    this.forwardRequest(request, response),
  );

  private constructor(private readonly serverUrl: string) {}

  static async attach(page: Page, serverUrl: string, regionId: string) {
    const link = new FaultyLink(serverUrl);
    await once(link.proxy.listen(0, '127.0.0.1'), 'listening');
    const { port } = link.proxy.address() as AddressInfo;
    await page.route(`**/charts/${regionId}.*`, (route) =>
      route.continue({ url: `http://127.0.0.1:${port}${new URL(route.request().url()).pathname}` }),
    );
    return link;
  }

  dropConnections() {
    this.proxy.closeAllConnections();
  }

  close() {
    this.proxy.close();
    this.dropConnections();
  }

  private async forwardRequest({ url, headers }: IncomingMessage, response: ServerResponse) {
    const reply = await fetch(this.serverUrl + url, { headers: { range: headers.range } });
    const body = Buffer.from(await reply.arrayBuffer());
    const fileSizeBytes = Number(reply.headers.get('content-range').split('/')[1]);
    const offset = fileSizeBytes - body.length;
    this.startFractions.push(offset / fileSizeBytes);

    response.writeHead(reply.status, Object.fromEntries(reply.headers));
    if (this.fault === 'corrupt') body[body.length - 1] ^= 1;
    if (this.fault !== 'stall') response.end(body);
    else response.write(body.subarray(0, Math.ceil(STALL_FRACTION * fileSizeBytes) - offset));
  }
}
