import type { ServerResponse } from 'node:http';
import { drawPicture } from './pictures';

/** The example provider's public pages. Nothing real has this name. */
export const WEBSITE_DOMAIN = 'provider.example';

function writePage(name: string) {
  const words = name.replaceAll('-', ' ');
  const title = words.charAt(0).toUpperCase() + words.slice(1);
  return `<!doctype html><html lang="en"><title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: Canvas } main { padding: 0 20px }
  svg { display: block; width: 100%; height: auto }
</style>
${drawPicture(name)}
<main><h1>${title}</h1>
<p>This page stands in for the provider’s website. On a phone, the offer’s own
page opens here, with its prices and terms.</p></main></html>`;
}

/** Any path is a page or, by its ending, a picture; `missing` is neither. */
export function serveWebsite(path: string, reply: ServerResponse) {
  const name = path.match(/([a-z\d-]+)(\.\w+)?\/?$/i)?.[1] ?? 'welcome';
  if (name === 'missing') {
    return reply.writeHead(404).end();
  }
  const [type, body] = /\.(png|jpe?g|webp|svg)$/.test(path)
    ? ['image/svg+xml', drawPicture(name)]
    : ['text/html; charset=utf-8', writePage(name)];
  return reply.writeHead(200, { 'Content-Type': type }).end(body);
}
