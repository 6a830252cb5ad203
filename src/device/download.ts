import BlobUtil from 'react-native-blob-util';
import type {
  Download,
  DownloadRequest,
  DownloadResult,
} from '../services/ports/download';
import { asTransfer, PROGRESS_INTERVAL_MS } from './transfers';

export const download: Download = async request =>
  request.signal.aborted
    ? { failure: 'cancelled' }
    : asTransfer(() => downloadToScratchFile(request));

/** The library keeps a reply in memory unless it is given a file. */
async function downloadToScratchFile({
  url,
  signal,
  onProgress,
}: DownloadRequest): Promise<DownloadResult> {
  // One name, so that the next download clears what a killed app left behind.
  const path = `${BlobUtil.fs.dirs.CacheDir}/speed-test`;
  let task: ReturnType<typeof BlobUtil.fetch> | undefined;
  const cancel = () => task?.cancel();
  signal.addEventListener('abort', cancel);
  try {
    task = BlobUtil.config({
      path,
      wifiOnly: true,
      followRedirect: false,
    }).fetch('GET', url, {
      connection: 'close',
      'cache-control': 'no-store',
      'accept-encoding': 'identity',
    });
    task.progress({ interval: PROGRESS_INTERVAL_MS }, received => {
      if (task && !signal.aborted) {
        onProgress(received);
      }
    });
    return { failure: null, status: (await task).info().status };
  } catch {
    return { failure: signal.aborted ? 'cancelled' : 'unreachable' };
  } finally {
    // The library goes on passing progress to a task that has ended.
    task = undefined;
    signal.removeEventListener('abort', cancel);
    await BlobUtil.fs.unlink(path).catch(() => undefined);
  }
}
