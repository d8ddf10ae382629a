import { formatCount } from '../../format/quantities';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';
import {
  findStartTags,
  readDecimalPosition,
  visitXml,
  type StartTag,
  type XmlElement,
} from './xml';

/** The text of a waypoint's elements. */
type Waypoint = ReturnType<typeof createWaypoint>;

// saxen drops an attribute with white space around its `=`, which XML allows.
const LAT_ATTRIBUTE_PATTERN = /\slat\s*=\s*["']([^"']*)/i;
const LON_ATTRIBUTE_PATTERN = /\slon\s*=\s*["']([^"']*)/i;

function createWaypoint(depthUnit: string) {
  return { name: '', desc: '', cmt: '', type: '', sym: '', time: '', depth: '', depthUnit };
}

function addChild(waypoint: Waypoint, name: string, text: string): void {
  if (name === 'name') waypoint.name = text;
  else if (name === 'time') waypoint.time = text;
  else if (name === 'sym') waypoint.sym = text;
  else if (name === 'type') waypoint.type = text;
  else if (name === 'desc') waypoint.desc = text;
  else if (name === 'cmt') waypoint.cmt = text;
}

function addElement(
  waypoint: Waypoint,
  { name, qualifiedName }: XmlElement,
  text: string,
  parentName?: string,
): void {
  if (qualifiedName === 'h:depth') {
    // Humminbird writes centimeters, and 0 for a mark with no depth.
    waypoint.depth = Number(text) === 0 ? '' : text;
    waypoint.depthUnit = 'cm';
  } else if (name === 'depth' || name === 'waterdepth') waypoint.depth = text;
  else if (name === 'gp39comment') waypoint.cmt ||= text;
  else if (parentName === 'wpt') addChild(waypoint, name, text);
}

function listNotes({ name, desc, cmt }: Waypoint): string[] {
  // GPSBabel fills an empty comment and description with the name.
  if (cmt === name) return desc === name ? [] : [desc];
  // Garmin's comment is often the description cut short.
  return desc.includes(cmt.trim()) ? [desc] : [desc, cmt];
}

function createEntry(waypoint: Waypoint, { line, text }: StartTag): MarkEntry {
  return {
    line,
    reading: readDecimalPosition(
      LAT_ATTRIBUTE_PATTERN.exec(text)?.[1],
      LON_ATTRIBUTE_PATTERN.exec(text)?.[1],
    ),
    name: waypoint.name,
    notes: listNotes(waypoint),
    symbols: [waypoint.type, waypoint.sym],
    depthText: waypoint.depth,
    depthUnit: waypoint.depthUnit,
    timeText: waypoint.time,
  };
}

function describeMissingMarks(routeCount: number, trackCount: number): string {
  const contents = [
    ...(routeCount > 0 ? [formatCount(routeCount, 'route')] : []),
    ...(trackCount > 0 ? [formatCount(trackCount, 'track')] : []),
  ];
  return `This file has ${contents.join(' and ')} but no marks. Export your waypoints instead.`;
}

export function readGpx(xml: string): MarkFile {
  const waypointTags = findStartTags(xml, 'wpt');
  checkMarkCount(waypointTags.length);

  const collector = new MarkCollector();
  let depthUnit = '';
  let waypoint: Waypoint | null = null;
  let waypointCount = 0;
  let routeCount = 0;
  let trackCount = 0;
  visitXml(xml, {
    onOpen({ name }) {
      if (name === 'wpt') waypoint = createWaypoint(depthUnit);
      else if (name === 'rte') routeCount++;
      else if (name === 'trk') trackCount++;
    },
    onClose(element, text, parentName) {
      const { name } = element;
      if (!waypoint) {
        // Lowrance, Simrad and B&G name the unit in the file's metadata.
        if (name === 'depthunits') depthUnit = text.trim();
      } else if (name === 'wpt') {
        collector.addEntry(createEntry(waypoint, waypointTags[waypointCount++]!));
        waypoint = null;
      } else if (text !== '') addElement(waypoint, element, text, parentName);
    },
  });

  if (waypointCount === 0 && routeCount + trackCount > 0) {
    throw new MarkFileError(describeMissingMarks(routeCount, trackCount));
  }
  return collector.file;
}
