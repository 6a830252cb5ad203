import type { Misbehaviour } from './state';

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export type Reply = Answer | 'hang' | 'drop';

const OVERSIZE_BYTES = 1_200_000;

export function xmlReply(status: number, body: string): Answer {
  const headers = { 'Content-Type': 'text/xml; charset="utf-8"' };
  return { status, headers, body };
}

export function htmlReply(status: number, title: string, headers = {}): Answer {
  return {
    status,
    headers: { 'Content-Type': 'text/html', ...headers },
    body: `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
  };
}

export function spoil(reply: Reply, how: Misbehaviour | null): Reply {
  if (how === null || typeof reply === 'string') {
    return reply;
  }
  switch (how) {
    case 'hang':
    case 'drop':
      return how;
    case 'html':
      return htmlReply(200, 'Welcome');
    case 'broken_xml':
      return xmlReply(200, reply.body.slice(0, reply.body.length * 0.8));
    case 'wrong_shape':
      return xmlReply(200, '<?xml version="1.0"?><status><ok>1</ok></status>');
    case 'oversized':
      // Still well formed, so that only a size limit rejects it.
      return { ...reply, body: reply.body + ' '.repeat(OVERSIZE_BYTES) };
  }
}
