import { buildPages } from '../../preview/host/build';
import { findChromium } from './chromium';

export default async function globalSetup() {
  process.env.CHROMIUM = findChromium();
  const pages = await buildPages();
  process.env.E2E_PAGES_DIR = pages.folder;
  return pages.remove;
}
