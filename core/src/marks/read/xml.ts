// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen ships no typings, and every workspace that imports this file needs them
/// <reference path="./saxen.d.ts" />
import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import { wrapLongitude } from '../../geo/antimeridian';
import type { MarkEntry } from './MarkCollector';
import { createCutOffError, MarkFileError } from './markFile';

/** Names are lower case and have no namespace prefix. */
interface XmlVisitor {
  onOpen(name: string, getAttributes: () => Record<string, string>): void;
  /** `text` is all that follows the last start tag, so it is the content of a leaf element. */
  onClose(name: string, text: string, parentName: string | undefined): void;
}

export interface StartTag {
  line: number;
  text: string;
}

/** Their content may be HTML that is not escaped. */
const MIXED_CONTENT_ELEMENTS = new Set(['desc', 'description']);

/** A file repeats a few names many times, and one string for each makes comparing them cheap. */
function createLocalNameCache(): (qualifiedName: string) => string {
  const localNames = new Map<string, string>();
  return (qualifiedName) => {
    let name = localNames.get(qualifiedName);
    if (name === undefined) {
      name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      localNames.set(qualifiedName, name);
    }
    return name;
  };
}

/** Streams through `xml` without building a tree, which would take gigabytes at the size limit. */
export function visitXml(xml: string, visitor: XmlVisitor): void {
  const getLocalName = createLocalNameCache();
  const openNames: string[] = [];
  let mixedContentDepth = 0;
  let text = '';
  new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      if (mixedContentDepth > 0) {
        mixedContentDepth++;
        return;
      }
      const name = getLocalName(qualifiedName);
      if (MIXED_CONTENT_ELEMENTS.has(name)) mixedContentDepth = 1;
      openNames.push(name);
      text = '';
      visitor.onOpen(name, getAttributes);
    })
    .on('text', (value) => (text += value.includes('&') ? decodeXML(value) : value))
    .on('cdata', (value) => (text += value))
    .on('closeTag', (qualifiedName) => {
      if (mixedContentDepth > 0) mixedContentDepth--;
      if (mixedContentDepth === 0) {
        visitor.onClose(openNames.pop()!, text, openNames[openNames.length - 1]);
      } else if (qualifiedName === 'br' || qualifiedName === 'p') text += '\n';
    })
    .on('error', (error, getContext) => {
      if (/^(?:unclosed|unexpected end)/.test(error.message)) throw createCutOffError();
      const line = getContext().line + 1;
      throw new MarkFileError(`This file is damaged at line ${line}. Export it again.`);
    })
    .parse(xml);
}

/** Each `name` start tag, in order. saxen counts lines from the top for every request. */
export function findStartTags(xml: string, name: string): StartTag[] {
  const pattern = new RegExp(
    `<(?:(!--)|(!\\[CDATA\\[)|(?:[^\\s<>/:]*:)?${name}(?=[\\s/>])[^<>]*)`,
    'gi',
  );
  const tags: StartTag[] = [];
  let line = 1;
  let newlineIndex = xml.indexOf('\n');
  for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
    if (match[1] ?? match[2]) {
      const endIndex = xml.indexOf(match[1] ? '-->' : ']]>', match.index);
      if (endIndex === -1) break;
      pattern.lastIndex = endIndex;
      continue;
    }
    for (; newlineIndex !== -1 && newlineIndex < match.index; line++) {
      newlineIndex = xml.indexOf('\n', newlineIndex + 1);
    }
    tags.push({ line, text: match[0] });
  }
  return tags;
}

function parseDegrees(text: string | undefined): number {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** GPX and KML define signed decimal degrees, so nothing is in doubt. */
export function readDecimalPosition(
  latText: string | undefined,
  lonText: string | undefined,
): MarkEntry['reading'] {
  const lat = parseDegrees(latText);
  const lon = parseDegrees(lonText);
  if (!(Math.abs(lat) <= 90)) return { refusal: 'The latitude is not a number from -90 to 90.' };
  // Some software continues past 180° to keep the Pacific in one piece.
  if (!(lon >= -180 && lon <= 360)) {
    return { refusal: 'The longitude is not a number from -180 to 180.' };
  }
  return { position: { lat, lon: wrapLongitude(lon) }, doubt: null, alternative: null };
}
