import { XMLParser } from 'fast-xml-parser';

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false, removeNSPrefix: true });

/** Reads parsed XML by paths such as `ide/serie`. An absent element has no children and empty text. */
export class XmlElement {
  private constructor(private readonly value: unknown) {}

  static parse(xml: string): XmlElement {
    return new XmlElement(parser.parse(xml));
  }

  get isPresent(): boolean {
    return this.value !== undefined;
  }

  /** Every element at `path`. A `*` segment matches any name. */
  list(path: string): XmlElement[] {
    return path
      .split('/')
      .reduce((values, name) => values.flatMap((value) => listChildValues(value, name)), [this.value])
      .map((value) => new XmlElement(value));
  }

  get(path: string): XmlElement {
    return this.list(path)[0] ?? new XmlElement(undefined);
  }

  listTexts(path: string): string[] {
    return this.list(path).flatMap(({ value }) => (typeof value === 'string' && value !== '' ? [value] : []));
  }

  /** The text at the first of `paths` that has any. */
  getText(...paths: string[]): string {
    return paths.flatMap((path) => this.listTexts(path))[0] ?? '';
  }
}

function listChildValues(value: unknown, name: string): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => (name === '*' || key === name ? child : []));
}
