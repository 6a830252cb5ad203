import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { BrandError, type Brand } from './readBrand';

/** Of the visible icon's width. Android's masks may cut beyond 0.458. */
const ARTWORK_RADIUS = 0.42;
/** Launchers show the middle 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_VISIBLE = 72 / 108;
const MEASURING_SIZE = 256;
const VISIBLE_DIFFERENCE = 48;

const render = (content: string, size: number) =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`,
    { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } },
  ).render();

function logo(brand: Brand, scale: number) {
  const source = Buffer.from(brand.logoSvg).toString('base64');
  const corner = 50 - 50 * scale;
  return `<image href="data:image/svg+xml;base64,${source}" x="${corner}" y="${corner}" width="${
    100 * scale
  }" height="${100 * scale}"/>`;
}

const square = (brand: Brand) =>
  `<rect width="100" height="100" fill="${brand.iconBackground}"/>`;

/** How far from its centre the logo shows on the background, in logo widths. */
function artworkRadius(brand: Brand) {
  const { pixels } = render(square(brand) + logo(brand, 1), MEASURING_SIZE);
  const background = Buffer.from(brand.iconBackground.slice(1), 'hex');
  let radius = 0;
  for (let at = 0; at < MEASURING_SIZE ** 2; at += 1) {
    const shows = background.some(
      (value, channel) =>
        Math.abs(pixels.readUInt8(4 * at + channel) - value) >
        VISIBLE_DIFFERENCE,
    );
    if (shows) {
      const x = (at % MEASURING_SIZE) / MEASURING_SIZE;
      const y = Math.floor(at / MEASURING_SIZE) / MEASURING_SIZE;
      radius = Math.max(radius, Math.hypot(x - 0.5, y - 0.5));
    }
  }
  if (radius === 0) {
    throw new BrandError('logoSvg cannot be seen on iconBackground.');
  }
  return radius;
}

/** Each function takes a width in pixels and gives a PNG. */
export function iconsOf(brand: Brand) {
  const scale = ARTWORK_RADIUS / artworkRadius(brand);
  const artwork = square(brand) + logo(brand, scale);
  return {
    /** The App Store refuses an icon that has an alpha channel at all. */
    opaque: (size: number) =>
      PNG.sync.write(PNG.sync.read(render(artwork, size).asPng()), {
        colorType: 2,
      }),
    round: (size: number) =>
      render(
        '<clipPath id="round"><circle cx="50" cy="50" r="48"/></clipPath>' +
          `<g clip-path="url(#round)">${artwork}</g>`,
        size,
      ).asPng(),
    adaptiveForeground: (size: number) =>
      render(logo(brand, scale * ADAPTIVE_VISIBLE), size).asPng(),
    logo: (size: number) => render(logo(brand, 1), size).asPng(),
  };
}

export type Icons = ReturnType<typeof iconsOf>;
