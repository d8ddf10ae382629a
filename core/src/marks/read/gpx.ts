import { formatCount } from '../../format/quantities';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';
import { findStartTags, readDecimalPosition, visitXml, type StartTag } from './xml';

const EMPTY_WAYPOINT = {
  name: '',
  desc: '',
  cmt: '',
  type: '',
  sym: '',
  depth: '',
  time: '',
};

/** The text of a waypoint's elements. */
type Waypoint = typeof EMPTY_WAYPOINT;

const HUMMINBIRD_DEPTH_UNIT = 'cm';
// saxen drops an attribute with white space around its `=`, which XML allows.
const LAT_ATTRIBUTE_PATTERN = /\slat\s*=\s*["']([^"']*)/i;
const LON_ATTRIBUTE_PATTERN = /\slon\s*=\s*["']([^"']*)/i;

function listNotes({ name, desc, cmt }: Waypoint): string[] {
  // GPSBabel fills an empty comment and description with the name.
  if (cmt === name) return desc === name ? [] : [desc];
  // Garmin's comment is often the description cut short.
  return desc.includes(cmt.trim()) ? [desc] : [desc, cmt];
}

function createEntry(waypoint: Waypoint, { line, text }: StartTag, depthUnit: string): MarkEntry {
  return {
    line,
    reading: readDecimalPosition(
      LAT_ATTRIBUTE_PATTERN.exec(text)?.[1],
      LON_ATTRIBUTE_PATTERN.exec(text)?.[1],
    ),
    name: waypoint.name,
    notes: listNotes(waypoint),
    symbols: [waypoint.type, waypoint.sym],
    // Humminbird writes 0 for a mark with no depth.
    depthText:
      depthUnit === HUMMINBIRD_DEPTH_UNIT && Number(waypoint.depth) === 0 ? '' : waypoint.depth,
    depthUnit,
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
  let depthUnit = xml.includes('<h:depth>') ? HUMMINBIRD_DEPTH_UNIT : '';
  let waypoint: Waypoint | null = null;
  let waypointCount = 0;
  let routeCount = 0;
  let trackCount = 0;
  visitXml(xml, {
    onOpen(name) {
      if (name === 'wpt') waypoint = { ...EMPTY_WAYPOINT };
      else if (name === 'rte') routeCount++;
      else if (name === 'trk') trackCount++;
    },
    onClose(name, text, parentName) {
      if (!waypoint) {
        // Lowrance, Simrad and B&G name the unit in the file's metadata.
        if (name === 'depthunits') depthUnit = text.trim();
      } else if (name === 'wpt') {
        collector.addEntry(createEntry(waypoint, waypointTags[waypointCount++]!, depthUnit));
        waypoint = null;
      } else if (name === 'depth' || name === 'waterdepth') waypoint.depth = text;
      else if (name === 'gp39comment') waypoint.cmt ||= text;
      else if (parentName === 'wpt' && name in waypoint) waypoint[name as keyof Waypoint] = text;
    },
  });

  if (waypointCount === 0 && routeCount + trackCount > 0) {
    throw new MarkFileError(describeMissingMarks(routeCount, trackCount));
  }
  return collector.file;
}
