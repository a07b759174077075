import { Parser } from 'saxen';

import { DomainError } from '../core';

/** An element, named without its namespace prefix. */
export interface XmlNode {
  name: string;
  text: string;
  children: XmlNode[];
}

interface XmlListener {
  /** Called for each element outside a selected one. Returning `true` selects it. */
  selectElement(name: string): boolean;
  /** Called at the end tag of a selected element. */
  onElement(element: XmlNode, attributes: Record<string, string>): void;
}

/** A streaming parser that builds only the selected elements. It refuses a syntax error and a DOCTYPE. */
export function createXmlParser({ selectElement, onElement }: XmlListener): Parser {
  const ancestors: XmlNode[] = [];
  let current: XmlNode | undefined;
  let selectedAttributes: Record<string, string> = {};
  const refuseXml = (): never => {
    throw new DomainError('invoices.malformed');
  };

  return new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      if (!current && !selectElement(name)) return;
      const node = { name, text: '', children: [] };
      if (current) {
        current.children.push(node);
        ancestors.push(current);
      } else selectedAttributes = getAttributes();
      current = node;
    })
    .on('closeTag', () => {
      const closedNode = current;
      current = ancestors.pop();
      if (closedNode && !current) onElement(closedNode, selectedAttributes);
    })
    .on('text', (text, decodeEntities) => {
      if (current) current.text += decodeEntities(text);
    })
    .on('cdata', (text) => {
      if (current) current.text += text;
    })
    .on('attention', (declaration) => {
      throw new DomainError(/^<!DOCTYPE/i.test(declaration) ? 'invoices.doctype' : 'invoices.malformed');
    })
    .on('error', refuseXml)
    .on('warn', refuseXml);
}

export function listChildren(node: XmlNode | undefined, name: string): XmlNode[] {
  return node?.children.filter((child) => child.name === name) ?? [];
}

export function findChild(node: XmlNode | undefined, name: string): XmlNode | undefined {
  return node?.children.find((child) => child.name === name);
}

/** The trimmed text of the child `name`, or `''`. */
export function getText(node: XmlNode | undefined, name: string): string {
  return findChild(node, name)?.text.trim() ?? '';
}
