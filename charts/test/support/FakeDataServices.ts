import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { KNOWN_LINZ_LAYERS } from '../../src/sources/linzLayers';
import { createRectangle } from './layers';

export const API_KEY = '0123456789abcdef0123456789abcdef';

const ISLAND_BOUNDS = [174.7, -36.9, 174.77, -36.85];

const STATIC_FILES = {
  '/gaz.csv':
    '\ufeffname,status,feat_type,crd_latitude,crd_longitude\nŌkahu Bay,Official Approved,Bay,-36.849,174.76\n',
  '/tides/Auckland 2027.csv':
    "070,Auckland,36°51'S,174°46'E\nNote\nNote\n1,Fr,1,2027,02:10,2.9,08:20,0.9,14:35,3.0,20:50,0.8\n",
  '/tides/Kaikōura 2027.csv':
    "071,Kaikōura,42°25'S,173°42'E\nNote\nNote\n1,Fr,1,2027,05:10,0.4,11:20,1.9,17:35,0.4,23:50,1.8\n",
  '/secondary.csv':
    'name,lat,lon,standard_port,standard_msl,hw_diff_min,lw_diff_min,msl,range_ratio,approximate,same_as_daily_port\nSample Bay,-36.8,174.7,Auckland,1.9,5,5,1.8,1,0,\n',
};

/** A local server that answers as LINZ and DOC do in their recorded answers. */
export class FakeDataServices {
  /** By layer id. The known layers start empty, with titles that the builder does not recognize. */
  layers = new Map([
    ...[...KNOWN_LINZ_LAYERS.keys()].map((id) => [id, { title: `Layer ${id}`, features: [] }]),
    [51559, { title: 'Land', features: [createRectangle(ISLAND_BOUNDS)] }],
  ]);
  requestUrls = [];
  /** Returns a response to send in place of the normal one, or nothing. */
  interceptRequest = () => undefined;
  urls;

  static async start() {
    const services = new FakeDataServices();
    const server = createServer((request, response) => {
      const url = new URL(request.url, services.urls.linz);
      services.requestUrls.push(url);
      const {
        status = 200,
        headers,
        body = `Request: ${url}`,
      } = services.interceptRequest(url) ?? services.createResponse(url);
      response
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const origin = `http://127.0.0.1:${server.address().port}`;
    services.urls = {
      linz: origin,
      gazetteer: `${origin}/gaz.csv`,
      doc: `${origin}/doc`,
      tideTables: `${origin}/tides`,
      secondaryPorts: `${origin}/secondary.csv`,
    };
    return services;
  }

  createResponse(url) {
    const pathname = decodeURIComponent(url.pathname);
    if (STATIC_FILES[pathname]) return { body: STATIC_FILES[pathname] };
    if (pathname.startsWith('/tides/')) return { status: 403 };
    if (pathname.startsWith('/doc/')) return { body: createClosedAreaPage(url) };
    if (pathname.startsWith('/services/api/'))
      return { body: { published_at: '2023-04-13T02:11:27.020Z' } };
    if (!pathname.startsWith(`/services;key=${API_KEY}/wfs`)) return { status: 401 };
    const isListRequest = url.searchParams.get('request') === 'GetCapabilities';
    return { body: isListRequest ? this.createCapabilities() : this.createFeaturePage(url) };
  }

  createCapabilities() {
    const types = [...this.layers].map(
      ([id, { title }]) =>
        `<FeatureType><Name>data.linz.govt.nz:layer-${id}</Name><Title>${title}</Title></FeatureType>`,
    );
    return `<wfs:WFS_Capabilities><FeatureTypeList>${types.join('')}</FeatureTypeList></wfs:WFS_Capabilities>`;
  }

  createFeaturePage(url) {
    const {
      typeNames,
      startIndex,
      count,
      bbox = '-90,-360,90,360',
    } = Object.fromEntries(url.searchParams);
    const features = this.layers
      .get(Number(typeNames.replace('layer-', '')))
      .features.map((feature, index) => ({
        ...feature,
        id: `${typeNames}.${index}`,
        geometry_name: 'shape',
      }))
      .filter((feature) => overlapsBbox(feature, bbox))
      .slice(Number(startIndex), Number(startIndex) + Number(count));
    return {
      type: 'FeatureCollection',
      features,
      totalFeatures: 'unknown',
      numberReturned: features.length,
      links: [{ rel: 'next', href: url.href }],
      crs:
        features.length > 0
          ? { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::4326' } }
          : null,
    };
  }
}

function overlapsBbox({ geometry }, bbox) {
  const [south, west, north, east] = bbox.split(',').map(Number);
  const values = geometry.coordinates.flat(Infinity);
  const lons = values.filter((_, index) => index % 2 === 0);
  const lats = values.filter((_, index) => index % 2 === 1);
  return (
    Math.max(...lons) >= west &&
    Math.min(...lons) <= east &&
    Math.max(...lats) >= south &&
    Math.min(...lats) <= north
  );
}

/** Each layer has two areas, one on each page. */
function createClosedAreaPage(url) {
  const offset = Number(url.searchParams.get('resultOffset'));
  return {
    type: 'FeatureCollection',
    properties: offset === 0 ? { exceededTransferLimit: true } : undefined,
    features: [
      createRectangle(ISLAND_BOUNDS, {
        Name: `Area ${offset + 1}`,
        Section: 'S20_HIGH_PROTECTION',
      }),
    ],
  };
}
