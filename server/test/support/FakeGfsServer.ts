import type { Bounds } from '@fishing-chart/core/geo/bounds';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { GfsSettings } from '../../src/forecast/gfs/gfsClient';
import { writeGribMessage, type GribField } from './gribWriter';

interface GfsRequest {
  product: string;
  runMs: number;
  hour: number;
}

/** Crosses the antimeridian. The westernmost column is land. */
export const FAKE_GFS_BOUNDS: Bounds = [178.5, -39, 181.5, -36];

/** A 10 m/s westerly (20 m/s east of 180°) whose gust rises 0.1 m/s an hour, and 0.5 mm/h of rain. */
function listAtmosphereFields(hour: number) {
  const bucketStartHour = Math.floor((hour - 1) / 6) * 6;
  const rainFields = [0, bucketStartHour].map((startHour) => ({
    parameter: '0/1/8',
    startHour,
    getValue: () => 0.5 * (hour - startHour),
  }));
  return [
    { parameter: '0/2/2', level: 10, getValue: ({ lon }) => (lon > 180 ? 20 : 10) },
    { parameter: '0/2/3', level: 10, getValue: () => 0 },
    { parameter: '0/2/22', getValue: () => 8 + hour / 10 },
    ...(hour > 0 ? rainFields : []),
  ].map((field) => ({ ...field, packing: 'simple' as const }));
}

/** A sea that rises 0.1 m an hour from 1 m, and two swell trains. */
function listWaveFields(hour: number) {
  return [
    { parameter: '10/0/3', value: 1 + hour / 10 },
    { parameter: '10/0/11', value: 7 },
    { parameter: '10/0/10', value: 358 },
    { parameter: '10/0/8', level: 2, value: 0.2 },
    { parameter: '10/0/8', value: 0.8 },
    { parameter: '10/0/9', value: 12 },
    { parameter: '10/0/7', value: 220 },
  ].map(({ value, ...field }) => ({
    ...field,
    packing: 'jpeg2000' as const,
    getValue: ({ lon }) => (lon === FAKE_GFS_BOUNDS[0] ? NaN : value),
  }));
}

export function listGfsFields({ product, runMs, hour }: GfsRequest): GribField[] {
  const fields = product === 'atmosphere' ? listAtmosphereFields(hour) : listWaveFields(hour);
  return fields.map((field) => ({ ...field, runMs, hour, bounds: FAKE_GFS_BOUNDS }));
}

export function writeGribFile(fields: GribField[]): Buffer {
  return Buffer.concat(fields.map(writeGribMessage));
}

/** Serves every step of every run on loopback. */
export class FakeGfsServer {
  readonly requests: GfsRequest[] = [];
  /** Injects a failure by ending or destroying `response`. */
  intercept: (request: GfsRequest, response: ServerResponse) => unknown = () => {};

  private readonly httpServer = createServer(async ({ url }, response) => {
    const [, product, date, runHour, step] = url.split('/');
    const runMs = Date.parse(`${date.replace(/(....)(..)(..)/, '$1-$2-$3')}T${runHour}:00Z`);
    const request = { product, runMs, hour: Number(step) };
    this.requests.push(request);
    await this.intercept(request, response);
    if (!response.writableEnded && !response.destroyed)
      response.end(writeGribFile(listGfsFields(request)));
  });

  async start(): Promise<GfsSettings> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
    return {
      atmosphereUrlTemplate: `${origin}/atmosphere/{date}/{hour}/{step}`,
      waveUrlTemplate: `${origin}/wave/{date}/{hour}/{step}`,
      bounds: FAKE_GFS_BOUNDS,
      requestIntervalMs: 0,
    };
  }

  stop() {
    this.httpServer.close().closeAllConnections();
  }
}
