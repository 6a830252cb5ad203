import type { Schema } from 'yup';
import { type Refusal, refusalSchema } from '../../../contract/errors';
import type { HttpFailure, HttpRequest, SendRequest } from '../ports/http';

export type ApiFailure = HttpFailure | 'bad_reply' | 'server_error' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiFailure,
    readonly status: number | null = null,
    readonly refusal: Refusal | null = null,
  ) {
    super(refusal?.message ?? kind);
  }

  /** Whether sending the same request again can help. */
  get retryable() {
    return this.kind !== 'refused' || this.status === 429;
  }
}

export interface ApiCall<T> {
  path: string;
  method?: HttpRequest['method'];
  body?: unknown;
  reply: Schema<T>;
  token?: string;
  signal?: AbortSignal;
}

/** Calls the provider's server over any network. Rejects with ApiError only. */
export type Api = <T>(call: ApiCall<T>) => Promise<T>;

export function createApi(send: SendRequest, serverUrl: string): Api {
  return async ({ path, method, body, reply, token, signal }) => {
    const hasBody = body !== undefined;
    const result = await send({
      url: serverUrl + path,
      method: method ?? (hasBody ? 'POST' : 'GET'),
      headers: {
        Accept: 'application/json',
        // The phone's own cache must not answer for a server it cannot reach.
        'Cache-Control': 'no-cache',
        ...(hasBody && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: hasBody ? JSON.stringify(body) : undefined,
      via: 'any',
      signal,
    });
    if (result.failure) {
      throw new ApiError(result.failure);
    }
    const { status } = result;
    if (status >= 200 && status < 300) {
      return parse(result.body, reply, status);
    }
    if (status >= 500) {
      throw new ApiError('server_error', status);
    }
    // A portal's error page is no refusal by our server, so it fails to parse.
    const refusal = parse(result.body, refusalSchema, status);
    throw new ApiError('refused', status, refusal);
  };
}

function parse<T>(text: string, schema: Schema<T>, status: number): T {
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    throw new ApiError('bad_reply', status);
  }
}
