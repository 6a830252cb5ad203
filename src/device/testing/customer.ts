import { setTimeout as sleep } from 'node:timers/promises';
import { create } from 'react-test-renderer';

const PATIENCE_MS = 30_000;
const HOLDS_TEXT = ['Text', 'RNSVGText', 'RNSVGTSpan'];

let tree;
/** Text outside a Text, which a browser shows and a phone throws on. */
export const strayTexts = new Set();

export const launch = app => (tree = create(app));
export const quit = () => tree.unmount();

const hosts = () => tree.root.findAll(node => typeof node.type === 'string');
const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

function isInFront(node) {
  for (let above = node; above; above = above.parent) {
    if (above.props.screen && !above.props.navigation.isFocused()) {
      return false;
    }
  }
  return true;
}

function noteStrayTexts(node, parentType?) {
  if (typeof node !== 'string') {
    node.children?.forEach(child => noteStrayTexts(child, node.type));
  } else if (!HOLDS_TEXT.includes(parentType)) {
    strayTexts.add(`"${node}" in ${parentType}`);
  }
}

async function waitFor(what, isIt) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end;) {
    await sleep(50);
    [tree.toJSON() ?? []].flat().forEach(node => noteStrayTexts(node));
    const found = tree.toJSON() && tree.root.findAll(isIt).findLast(isInFront);
    if (found) {
      return found;
    }
  }
  const shown = hosts().filter(node => node.type === 'Text' && isInFront(node));
  throw new Error(`No ${what} among: ${shown.map(textOf).join(' | ')}`);
}

const labelOf = node => node.props['aria-label'] ?? textOf(node);
const matches = (text, name) =>
  typeof name === 'string' ? text === name : name.test(text);

export const see = name =>
  waitFor(name, node => node.type === 'Text' && matches(textOf(node), name));

export const seeView = type => waitFor(type, node => node.type === type);

export async function tap(name) {
  const { props } = await waitFor(
    `button ${name}`,
    node =>
      node.props.onPress &&
      node.props.role &&
      !node.props.disabled &&
      matches(labelOf(node), name),
  );
  props.onPress({ preventDefault() {} });
}

export async function fill(label, text) {
  const { props } = await waitFor(
    `field ${label}`,
    node => node.type === 'TextInput' && labelOf(node) === label,
  );
  props.onChangeText(text);
  await waitFor(text, node => node.props.value);
}
