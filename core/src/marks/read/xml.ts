// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen ships no typings, and every workspace that imports this file needs them
/// <reference path="./saxen.d.ts" />
import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import { wrapLongitude } from '../../geo/antimeridian';
import type { MarkEntry } from './MarkCollector';
import { createCutOffError, MarkFileError } from './markFile';

export interface XmlElement {
  /** Lower case, with no namespace prefix. */
  name: string;
  qualifiedName: string;
  hasMixedContent: boolean;
}

interface XmlVisitor {
  onOpen(element: XmlElement, getAttributes: () => Record<string, string>): void;
  /** `text` is empty for an element with children, unless it has mixed content. */
  onClose(element: XmlElement, text: string, parentName: string | undefined): void;
}

export interface StartTag {
  line: number;
  text: string;
}

/** Their content may be HTML that is not escaped. */
const MIXED_CONTENT_ELEMENTS = new Set(['name', 'cmt', 'desc', 'description']);

/** A file repeats a few names many times, and one string for each makes comparing them cheap. */
function createElementCache(): (qualifiedName: string) => XmlElement {
  const elements = new Map<string, XmlElement>();
  return (qualifiedName) => {
    let element = elements.get(qualifiedName);
    if (!element) {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      element = { name, qualifiedName, hasMixedContent: MIXED_CONTENT_ELEMENTS.has(name) };
      elements.set(qualifiedName, element);
    }
    return element;
  };
}

/** Streams through `xml` without building a tree, which would take gigabytes at the size limit. */
export function visitXml(xml: string, visitor: XmlVisitor): void {
  const getElement = createElementCache();
  const openElements: XmlElement[] = [];
  let mixedContentDepth = 0;
  // Null after an end tag, where only indentation follows.
  let text: string | null = null;
  new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      if (mixedContentDepth > 0) {
        mixedContentDepth++;
        return;
      }
      const element = getElement(qualifiedName);
      if (element.hasMixedContent) mixedContentDepth = 1;
      openElements.push(element);
      text = '';
      visitor.onOpen(element, getAttributes);
    })
    .on('text', (value) => {
      if (text !== null) text += value.includes('&') ? decodeXML(value) : value;
    })
    .on('cdata', (value) => {
      if (text !== null) text += value;
    })
    .on('closeTag', (qualifiedName) => {
      if (mixedContentDepth > 0) mixedContentDepth--;
      if (mixedContentDepth === 0) {
        const element = openElements.pop()!;
        visitor.onClose(element, text ?? '', openElements[openElements.length - 1]?.name);
        text = null;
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
  // Matching the name before its prefix avoids scanning every other tag for a colon.
  const pattern = new RegExp(
    `<(!--)|<(!\\[CDATA\\[)|[<:]${name}(?<=<(?:[^\\s<>/:]*:)?${name})(?=[\\s/>])[^<>]*`,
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
