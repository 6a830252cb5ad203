import { type ServerResponse, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { Refusal } from '../../contract/errors';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** Throw it from a route to refuse. The message must not quote the request. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly body: Refusal,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.code);
  }
}

export const invalid = (message: string, field?: string) =>
  new Refused(400, { code: 'invalid', message, field });

export const notFound = () =>
  new Refused(404, { code: 'not_found', message: 'We could not find that.' });

export const serverFault = () =>
  new Refused(500, {
    code: 'server_error',
    message: 'Something went wrong on our side. Please try again later.',
  });

export const databaseUnavailable = () =>
  new Refused(503, {
    code: 'database_unavailable',
    message: 'The service is not ready. Please try again later.',
  });

const tooLarge = { code: 'too_large', message: 'The request is too large.' };
const unreadable: Record<number, Refusal> = {
  408: { code: 'too_slow', message: 'The request took too long to arrive.' },
  413: tooLarge,
  414: tooLarge,
  415: { code: 'not_json', message: 'Send the request as JSON.' },
  431: tooLarge,
};

/** Our words for a fault that Node or Fastify found; theirs quote the input. */
export const unreadableRequest = (status: number) =>
  new Refused(
    status,
    unreadable[status] ?? {
      code: 'malformed',
      message: 'We could not read the request.',
    },
  );

export function sendRefusal(response: ServerResponse, refused: Refused) {
  const body = JSON.stringify(refused.body);
  response.writeHead(refused.status, {
    ...refused.headers,
    'Content-Type': JSON_TYPE,
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
  });
  response.end(body);
}

const parserStatuses: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** For bytes that never became a request. */
export function refuseConnection(error: { code: string }, socket: Socket) {
  if (socket.writable) {
    const { status, body } = unreadableRequest(
      parserStatuses[error.code] ?? 400,
    );
    const text = JSON.stringify(body);
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        `Content-Type: ${JSON_TYPE}`,
        `Content-Length: ${Buffer.byteLength(text)}`,
        'Connection: close',
        '',
        text,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
