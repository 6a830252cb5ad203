import jsQR from 'jsqr';
import { systemClock } from '../services/clock';

const PAUSE_MS = 400;
/** A camera gives no picture while it starts. This many in a row is a fault. */
const MAX_FAILED_FRAMES = 20;

/** Four bytes a pixel, with red, green and blue first. */
export interface Frame {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Looks for QR codes in one frame after another. Returns the way to stop. */
export function scanFrames(
  grab: () => Promise<Frame>,
  onCodes: (texts: string[]) => void,
  onError: () => void,
) {
  const stop = new AbortController();
  async function scan() {
    for (let failed = 0; failed < MAX_FAILED_FRAMES;) {
      await systemClock.sleep(PAUSE_MS, stop.signal);
      if (stop.signal.aborted) {
        return;
      }
      try {
        const { data, width, height } = await grab();
        const text = jsQR(data, width, height)?.data;
        failed = 0;
        if (text && !stop.signal.aborted) {
          onCodes([text]);
        }
      } catch {
        failed += 1;
      }
    }
    onError();
  }
  void scan();
  return () => stop.abort();
}
