import { askPhone } from '../../preview/phone/link';
import type { Download } from '../services/ports/download';

export const download: Download = async ({ url, signal, onProgress }) =>
  (await askPhone('download', url, signal, onProgress)) ?? {
    failure: signal.aborted ? 'cancelled' : 'unreachable',
  };
