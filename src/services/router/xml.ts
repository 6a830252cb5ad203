import { XMLParser } from 'fast-xml-parser';
import { RouterError } from './errors';

/** Names have no namespace prefix: routers differ in them. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

const MAX_DEPTH = 32;
const ATTRIBUTES = ':@';
const TEXT = '#text';

// The defaults would trim WiFi names and turn phone numbers into numbers.
const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  maxNestedTags: MAX_DEPTH,
});

type ParsedNode = Record<string, unknown>;

function toElements(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(node => {
    const name = Object.keys(node).find(key => key !== ATTRIBUTES);
    if (name === undefined || name === TEXT) {
      return [];
    }
    const content = node[name] as ParsedNode[];
    return {
      name,
      attributes: (node[ATTRIBUTES] ?? {}) as Record<string, string>,
      text: content.map(part => part[TEXT] ?? '').join(''),
      children: toElements(content),
    };
  });
}

/** Throws `bad_reply` for all but a well-formed document with that root. */
export function parseXml(text: string, rootName: string): XmlElement {
  let root: XmlElement | undefined;
  try {
    if (!/<!(?!--|\[CDATA\[)/.test(text)) {
      [root] = toElements(parser.parse(text.trim(), true));
    }
  } catch {
    // The parser's message may quote a secret from the reply.
  }
  if (root?.name !== rootName) {
    throw new RouterError('bad_reply');
  }
  return root;
}

export const childrenOf = (parent: XmlElement | undefined, name: string) =>
  parent?.children.filter(element => element.name === name) ?? [];

export const childAt = (parent: XmlElement | undefined, ...path: string[]) =>
  path.reduce((element, name) => childrenOf(element, name)[0], parent);

export const textAt = (parent: XmlElement | undefined, ...path: string[]) =>
  childAt(parent, ...path)?.text.trim() ?? '';

const NOT_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
};

export function escapeXml(text: string) {
  if (NOT_IN_XML.test(text)) {
    throw new RouterError('invalid_value');
  }
  return text.replace(/[&<>"']/g, character => ESCAPES[character] ?? '');
}
