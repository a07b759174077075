/** An element as fast-xml-parser returns it: a repeated child is an array, and a leaf is its text. */
export interface XmlNode {
  [name: string]: string | XmlNode | (string | XmlNode)[];
}

export function listChildren(node: XmlNode | undefined, name: string): XmlNode[] {
  return [node?.[name] ?? []].flat().filter((child) => typeof child === 'object');
}

export function findChild(node: XmlNode | undefined, name: string): XmlNode | undefined {
  return listChildren(node, name)[0];
}

/** The outermost elements called `name` at any depth. */
export function listDescendants(node: XmlNode, name: string): XmlNode[] {
  return Object.keys(node).flatMap((childName) =>
    listChildren(node, childName).flatMap((child) =>
      childName === name ? [child] : listDescendants(child, name),
    ),
  );
}

/** The text of the child or attribute `name` on one line, or `''`. */
export function getText(node: XmlNode | undefined, name: string): string {
  const [child = ''] = [node?.[name] ?? []].flat();
  const text = typeof child === 'string' ? child : getText(child, '#text');
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}
