export interface DownloadRequest {
  url: string;
  /** The only deadline: on a dead line a download hangs until this aborts. */
  signal: AbortSignal;
  /** At most about every 50 ms while bytes arrive, and never after the end. */
  onProgress(bytesSoFar: number): void;
}

/** `unreachable` includes a transfer that broke off. */
export type DownloadResult =
  { failure: null; status: number } | { failure: 'unreachable' | 'cancelled' };

/**
 * Counts a reply of any size over WiFi alone, and keeps none of it. Never
 * rejects and follows no redirect. The reply needs a Content-Length.
 */
export type Download = (request: DownloadRequest) => Promise<DownloadResult>;
