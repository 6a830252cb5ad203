import { useEffect, useRef } from 'react';
import { Label, useLabel } from '../../preview/phone/Label';
import type { CodeScannerProps } from '../services/ports';
import { scanFrames } from './qrFrames';

const SIZE = 300;
/** Long enough to see what the camera sees. */
const FOCUS_MS = 1200;

async function photograph(view: HTMLElement | null) {
  const code = view?.querySelector('svg');
  const canvas = new OffscreenCanvas(SIZE, SIZE).getContext('2d');
  if (!code || !canvas) {
    throw new Error('The label is not in view.');
  }
  const picture = new Image();
  const svg = new XMLSerializer().serializeToString(code);
  picture.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await picture.decode();
  canvas.drawImage(picture, 0, 0, SIZE, SIZE);
  return canvas.getImageData(0, 0, SIZE, SIZE);
}

/** Shows the simulated router's label, and decodes the QR code as drawn. */
export function CodeScanner({ onCodes, onError }: CodeScannerProps) {
  const view = useRef<HTMLDivElement>(null);
  const label = useLabel();
  useEffect(() => {
    let stop = () => clearTimeout(focusing);
    const focusing = setTimeout(() => {
      stop = scanFrames(() => photograph(view.current), onCodes, onError);
    }, FOCUS_MS);
    return () => stop();
  }, [onCodes, onError]);
  return (
    <div ref={view} className="camera-view">
      {label && <Label label={label} />}
    </div>
  );
}
