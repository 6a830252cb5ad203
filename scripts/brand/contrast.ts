import type { BrandColors } from '../../src/config/types';
import { buildPalette } from '../../src/theme/palette';

function luminance(color: string) {
  const channel = (at: number) => {
    const value = parseInt(color.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** The WCAG ratio of two #rrggbb colours. */
function contrast(first: string, second: string) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function contrastProblems(scheme: 'light' | 'dark', brand: BrandColors) {
  const colors = { ...buildPalette(scheme, brand), ...brand };
  const pairs = [
    ['primaryText', 'page', 4.5],
    ['primaryText', 'bar', 4.5],
    ['primaryText', 'card', 4.5],
    ['primaryText', 'tint', 4.5],
    ['text', 'tint', 4.5],
    ['onPrimary', 'primary', 4.5],
    ['primary', 'page', 3],
    ['primary', 'card', 3],
  ] as const;
  return pairs.flatMap(([front, back, needed]) => {
    const ratio = contrast(colors[front], colors[back]);
    return ratio >= needed
      ? []
      : `colors.${scheme}: ${front} on ${back} has a contrast of ` +
          `${Math.floor(ratio * 100) / 100} and needs ${needed}`;
  });
}
