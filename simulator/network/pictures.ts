const banner = (from: string, to: string, motif: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 320" width="640" height="320" aria-hidden="true">
<linearGradient id="sky" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
<rect width="640" height="320" fill="url(#sky)"/>
<g fill="#fff" opacity=".08"><circle cx="60" cy="300" r="150"/><circle cx="600" cy="10" r="120"/></g>
<g fill="none" stroke="#fff" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">${motif}</g></svg>`;

const house = (x: number) =>
  `<path transform="translate(${x})" fill="#fff" fill-opacity=".14" d="M0 70-96 146v104H96V146z"/>`;
const waves = (x: number, y: number) =>
  `<path transform="translate(${x} ${y})" stroke="#ffe08a" d="M-50-44a70 70 0 0 1 100 0M-28-22a40 40 0 0 1 56 0M0 0v1"/>`;
const strand = (from: number, to: number, colour: string) =>
  `<path stroke="${colour}" stroke-width="6" d="M0 ${from}C160 ${from} 180 ${to} 344 ${to}"/><circle cx="344" cy="${to}" r="6" stroke="${colour}"/>`;

const FIBRE = banner(
  '#0b2a66',
  '#1a73e8',
  strand(60, 166, '#7fe3ff') +
    strand(170, 196, '#ffe08a') +
    strand(290, 226, '#ff9ec7') +
    house(466) +
    '<path fill="#ffe08a" stroke="#ffe08a" stroke-width="5" d="m474 136-32 50h24l-8 38 32-52h-24z"/>',
);
const CALLS = banner(
  '#8a2d5c',
  '#e8743b',
  '<circle cx="320" cy="160" r="92" fill="#fff" fill-opacity=".14"/><ellipse cx="320" cy="160" rx="42" ry="92"/><path d="M234 128h172M234 192h172"/><path stroke="#ffe08a" d="M448 116a70 70 0 0 1 0 88M478 92a108 108 0 0 1 0 136M192 116a70 70 0 0 0 0 88M162 92a108 108 0 0 0 0 136"/>',
);
const WIFI = banner(
  '#075e5a',
  '#22a884',
  house(320) + waves(320, 212) + waves(130, 190) + waves(510, 190),
);

/** An SVG banner that suits the name. */
export function drawPicture(name: string) {
  if (name.includes('fibre')) {
    return FIBRE;
  }
  return name.includes('calls') ? CALLS : WIFI;
}
