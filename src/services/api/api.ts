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
      const value = parse(result.body, reply);
      if (value === undefined) {
        throw new ApiError('bad_reply', status);
      }
      return value;
    }
    // A proxy's or portal's error page is no refusal by our server.
    const refusal = parse(result.body, refusalSchema);
    const kind = refusal ? 'refused' : 'bad_reply';
    throw new ApiError(status >= 500 ? 'server_error' : kind, status, refusal);
  };
}

function parse<T>(text: string, schema: Schema<T>): T | undefined {
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    return undefined;
  }
}
