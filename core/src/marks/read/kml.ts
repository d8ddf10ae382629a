import { decodeHTMLStrict } from 'entities';
import { identifyColumn, type ColumnRole } from './columns';
import { MarkCollector, type MarkEntry } from './MarkCollector';
import { checkMarkCount, MarkFileError, type MarkFile } from './markFile';
import { findStartTags, readDecimalPosition, visitXml } from './xml';

interface Placemark extends Omit<MarkEntry, 'reading'> {
  pointCoordinates: string[];
  omittedFieldNames: string[];
  isPathPoint: boolean;
}

const SHAPE_ELEMENTS = new Set(['linestring', 'track', 'polygon']);
/** Google Earth's GPS import and GPSBabel write a placemark for each point of a track or route. */
const PATH_POINT_STYLE_PATTERN = /^#(?:track|route)(?:-none|-?\d*)$/;
/** Fields with these roles repeat the point's coordinates. */
const POSITION_ROLES = new Set<ColumnRole>([
  'position',
  'lat',
  'lon',
  'latHemisphere',
  'lonHemisphere',
  'x',
  'y',
]);
/** ArcGIS writes a whole page, with its script, as the description. */
const SCRIPT_OR_STYLE_PATTERN = /<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG_PATTERN = /<br\s*\/?>|<\/(?:p|div|li|tr|h\d)>/gi;
const HTML_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|em|strong|span|div|font|img|[uo]l|li|h[\dr]|t(?:able|head|body|[rdh])|html|head|body|meta|center)\b[^<>]*>/gi;

function convertHtmlToText(html: string): string {
  const text = html
    .replace(SCRIPT_OR_STYLE_PATTERN, '')
    .replace(LINE_BREAK_TAG_PATTERN, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(HTML_TAG_PATTERN, '');
  return decodeHTMLStrict(text).replace(/\n\s+/g, '\n');
}

/**
 * Google My Maps and GIS programs keep a table's columns as named data fields. My Maps repeats them
 * in the description.
 */
function addDataField(placemark: Placemark, fieldName: string, value: string): void {
  const column = identifyColumn(fieldName);
  if ((column?.role === 'name' || column?.role === 'label') && !placemark.name)
    placemark.name = value;
  else if (column?.role === 'type') placemark.symbols.unshift(value);
  else if (column?.role === 'depthUnit') placemark.depthUnit ||= value.trim();
  else if (column?.role === 'depth' && !placemark.depthText) {
    placemark.depthText = value;
    placemark.depthUnit = column.depthUnit || placemark.depthUnit;
  } else if (value !== placemark.name && !placemark.notes.some((note) => note.includes(value))) {
    if (column?.role === 'note') placemark.notes.push(value);
    else if (value.trim() && !(column && POSITION_ROLES.has(column.role)))
      placemark.omittedFieldNames.push(fieldName);
  }
}

function addElement(placemark: Placemark, name: string, text: string, parentName?: string): void {
  if (name === 'coordinates' && parentName === 'point') placemark.pointCoordinates.push(text);
  else if (name === 'when') placemark.timeText = text;
  else if (name === 'name' && parentName === 'placemark') placemark.name = text;
  else if (name === 'description') placemark.notes.push(convertHtmlToText(text));
  else if (name === 'styleurl' || name === 'href') {
    // Google Earth names a style after its icon, as in #msn_fishing.
    placemark.symbols.push(text.split(/[/#]/).pop()!);
    placemark.isPathPoint ||= PATH_POINT_STYLE_PATTERN.test(text);
  }
}

function readCoordinates(text: string): MarkEntry['reading'] {
  const values = text.split(',');
  if (values.length > 3) return { refusal: 'The point has more than three coordinates.' };
  return readDecimalPosition(values[1], values[0]);
}

function addPlacemark(collector: MarkCollector, placemark: Placemark): void {
  if (placemark.isPathPoint) {
    return collector.addUnreadable(placemark.line, 'This is part of a track or route.');
  }
  if (placemark.pointCoordinates.length === 0) {
    collector.addUnreadable(placemark.line, 'This is not a single point.');
  }
  for (const coordinates of placemark.pointCoordinates) {
    collector.addEntry({ ...placemark, reading: readCoordinates(coordinates) });
  }
  if (placemark.omittedFieldNames.length > 0) {
    collector.addWarning(
      placemark.line,
      `Fields not imported: ${placemark.omittedFieldNames.join(', ')}.`,
    );
  }
}

export function readKml(xml: string): MarkFile {
  const placemarkTags = findStartTags(xml, 'placemark');
  checkMarkCount(placemarkTags.length);

  const collector = new MarkCollector();
  let placemark: Placemark | null = null;
  let placemarkCount = 0;
  let pointCount = 0;
  let shapeCount = 0;
  let fieldName = '';
  visitXml(xml, {
    onOpen({ name }, getAttributes) {
      if (name === 'placemark') {
        placemark = {
          line: placemarkTags[placemarkCount++]!.line,
          pointCoordinates: [],
          omittedFieldNames: [],
          isPathPoint: false,
          name: '',
          notes: [],
          symbols: [],
          depthText: '',
          depthUnit: '',
          timeText: '',
        };
      } else if (name === 'data' || name === 'simpledata') fieldName = getAttributes().name ?? '';
      else if (name === 'point') pointCount++;
      else if (SHAPE_ELEMENTS.has(name)) shapeCount++;
    },
    onClose({ name }, text, parentName) {
      if (!placemark) return;
      if (name === 'value' || name === 'simpledata') addDataField(placemark, fieldName, text);
      else if (name !== 'placemark') addElement(placemark, name, text, parentName);
      else {
        addPlacemark(collector, placemark);
        placemark = null;
      }
    },
  });

  if (pointCount === 0 && shapeCount > 0) {
    throw new MarkFileError(
      'This file has a route, track or area but no marks. Export your waypoints instead.',
    );
  }
  if (placemarkCount === 0 && xml.includes('<NetworkLink')) {
    throw new MarkFileError(
      'This file only links to an online map. Export it again without “Keep data up to date”.',
    );
  }
  return collector.file;
}
