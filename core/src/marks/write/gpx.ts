import { escapeUTF8 } from 'entities';
import type { SpotType } from '../../api/spot';
import type { Position } from '../../geo/position';
import type { Mark } from '../mark';
import { formatDecimal } from './decimal';

export interface GpxTrack {
  name: string;
  /** A new segment starts after each gap in the recording. */
  segments: readonly (readonly (Position & { timeMs: number })[])[];
}

/** Garmin's symbol names, which other makers' plotters also recognize. */
const SYMBOL_NAMES: Record<SpotType, string> = {
  fishing: 'Fishing Area',
  diving: 'Diver Down Flag 1',
  ramp: 'Boat Ramp',
  anchorage: 'Anchor',
};

// eslint-disable-next-line no-control-regex -- XML 1.0 cannot hold these characters, even escaped
const NON_XML_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function writeElement(name: string, text: string): string {
  return `<${name}>${escapeUTF8(text.replace(NON_XML_CHARACTER_PATTERN, ''))}</${name}>`;
}

function writeTime(timeMs: number): string {
  return `<time>${new Date(timeMs).toISOString()}</time>`;
}

function writeCoordinates({ lat, lon }: Position): string {
  // The schema's longitude range is [-180, 180).
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
}

/** Children are in the order that the GPX 1.1 schema requires. */
function writeWaypoint(mark: Mark): string {
  const children: string[] = [];
  if (mark.createdAtMs !== null) children.push(writeTime(mark.createdAtMs));
  children.push(writeElement('name', mark.name));
  // Plotters show the comment and apps show the description.
  if (mark.note && mark.note !== mark.name) children.push(writeElement('cmt', mark.note));
  if (mark.note) children.push(writeElement('desc', mark.note));
  children.push(writeElement('sym', SYMBOL_NAMES[mark.type]), writeElement('type', mark.type));
  if (mark.depthM !== null) {
    const depth = writeElement('gpxx:Depth', formatDecimal(mark.depthM));
    children.push(
      `<extensions><gpxx:WaypointExtension>${depth}</gpxx:WaypointExtension></extensions>`,
    );
  }
  return `  <wpt ${writeCoordinates(mark.position)}>\n    ${children.join('\n    ')}\n  </wpt>`;
}

function writeTrack({ name, segments }: GpxTrack): string {
  const segmentLines = segments.flatMap((points) => [
    '    <trkseg>',
    ...points.map(
      (point) => `      <trkpt ${writeCoordinates(point)}>${writeTime(point.timeMs)}</trkpt>`,
    ),
    '    </trkseg>',
  ]);
  return ['  <trk>', `    ${writeElement('name', name)}`, ...segmentLines, '  </trk>'].join('\n');
}

function writeDocument(elements: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Offline Fishing Chart" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">',
    ...elements,
    '</gpx>\n',
  ].join('\n');
}

export function writeMarksGpx(marks: readonly Mark[]): string {
  return writeDocument(marks.map(writeWaypoint));
}

export function writeTracksGpx(tracks: readonly GpxTrack[]): string {
  return writeDocument(tracks.map(writeTrack));
}
