import { XMLBuilder, XMLParser } from 'fast-xml-parser';

/** Child elements in order. `@name` is an attribute, an array repeats its element and `undefined` omits it. */
export interface XmlElement {
  [name: string]: string | number | undefined | XmlElement | (string | XmlElement)[];
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const ATTRIBUTE_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '@' };

const escapingBuilder = new XMLBuilder(ATTRIBUTE_OPTIONS);
const verbatimBuilder = new XMLBuilder({ ...ATTRIBUTE_OPTIONS, processEntities: false });

export function buildXml(root: XmlElement): string {
  return escapingBuilder.build(root);
}

/** Like `buildXml`, but every text is markup and is inserted unchanged, which keeps a signature valid. */
export function wrapXml(root: XmlElement): string {
  return verbatimBuilder.build(root);
}

/** Every value stays a string. The content of each of `verbatimElements` stays markup, in its `#text`. */
export function parseXml(xml: string, ...verbatimElements: string[]): unknown {
  return new XMLParser({
    ...ATTRIBUTE_OPTIONS,
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    stopNodes: verbatimElements.map((name) => `*.${name}`),
  }).parse(xml);
}

/** Every element or attribute called `name` under `node`, in document order. */
export function findElements(node: unknown, name: string): unknown[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([childName, child]) =>
    childName === name ? [child].flat() : findElements(child, name),
  );
}

export function findText(node: unknown, name: string): string | undefined {
  return findElements(node, name).find((value) => typeof value === 'string');
}
