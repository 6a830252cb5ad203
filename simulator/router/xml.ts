import { XMLBuilder } from 'fast-xml-parser';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
});

export function toXml(tree: object): string {
  return builder.build(tree);
}

export function toDocument(tree: object): string {
  return `<?xml version="1.0"?>\n${toXml(tree)}\n`;
}
