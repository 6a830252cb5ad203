// Each function runs in the page, so it can use nothing outside itself.

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  };
}

/** Imitates a phone's font scale, within the limits each text sets itself. */
export function scaleText(scale: number) {
  function limitOf(element: Element) {
    const [, own] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    for (let fiber: Fiber | null = own; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  document.getElementById('scaled-text')?.remove();
  const texts = document.querySelectorAll<HTMLElement>(
    '[dir="auto"], input, textarea',
  );
  const rules = [...texts].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limitOf(element));
    const scaled = (size: string) =>
      size === 'normal' ? size : `${parseFloat(size) * factor}px`;
    element.dataset.text = `${index}`;
    return `[data-text="${index}"] {
      font-size: ${scaled(fontSize)} !important;
      line-height: ${scaled(lineHeight)} !important;
    }`;
  });
  if (scale !== 1) {
    const sheet = document.head.appendChild(document.createElement('style'));
    sheet.id = 'scaled-text';
    sheet.textContent = rules.join('');
  }
  document.documentElement.dataset.fontScale = `${scale}`;
  window.visualViewport!.dispatchEvent(new Event('resize'));
}

/** Unlike axe, this asks 4.5:1 of large text and of text scrolled away too. */
export function findFaintText() {
  const channels = (color: string) => color.match(/[\d.]+/g)!.map(Number);
  function luminance(color: string) {
    const [red, green, blue] = channels(color).map(value =>
      value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
  }
  function groundOf(element: Element): string {
    const { backgroundColor } = getComputedStyle(element);
    return channels(backgroundColor)[3] === 0 && element.parentElement
      ? groundOf(element.parentElement)
      : backgroundColor;
  }

  const texts = document.querySelectorAll('[dir="auto"], input, textarea');
  return (
    [...texts]
      .filter(text => text.checkVisibility())
      .filter(text => !text.closest('[aria-disabled="true"]'))
      // Icons are glyphs of a font.
      .filter(text => !/^\p{Private_Use}$/u.test(text.textContent!))
      .flatMap(text => {
        const ink = luminance(getComputedStyle(text).color);
        const ground = luminance(groundOf(text));
        const ratio = Math.max(ink / ground, ground / ink);
        return ratio < 4.5
          ? [`contrast ${ratio.toFixed(2)}: ${text.textContent}`]
          : [];
      })
  );
}

export function findLayoutFaults() {
  const SLACK = 1.5;
  // Longer words, addresses and keys may have to break on so narrow a screen.
  const SHORT_WORD = /(?<=^|\s)\p{L}{2,11}(?=[.,:?!]?(\s|$))/gu;
  const TARGETS =
    'button, a, input, textarea, [role="button"], [role="link"], [role="radio"], [role="switch"], [role="tab"]';

  const root = document.querySelector('[aria-modal]') ?? document.body;
  const shown = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.parentElement!.closest('[aria-hidden="true"], [inert]'),
    );
  const boxOf = (element: Element) => element.getBoundingClientRect();
  const scrolls = (element: Element) =>
    /auto|scroll/.test(getComputedStyle(element).overflow);
  const ancestorsOf = ({ parentElement: parent }: Element): Element[] =>
    parent && parent !== root ? [parent, ...ancestorsOf(parent)] : [];
  const faults: string[] = [];
  const report = (fault: string, element: Element) =>
    faults.push(
      `${fault}: ${(element.ariaLabel ?? element.textContent!).slice(0, 60)}`,
    );

  for (const target of shown(TARGETS)) {
    const { width, height } = boxOf(target);
    if (Math.min(width, height) < 43.9) {
      report('small target', target);
    }
    // A screen reader on a phone treats each of these as one element.
    if (target.parentElement!.closest(`${TARGETS}, [role="img"]`)) {
      report('target inside another element', target);
    }
  }

  for (const area of shown('div').filter(scrolls)) {
    if (area.scrollWidth > area.clientWidth + SLACK) {
      report('scrolls sideways', area);
    }
    if (area.clientHeight < Math.min(area.scrollHeight, innerHeight / 4)) {
      report('no room to scroll in', area);
    }
  }

  const parts = shown(`[dir="auto"], ${TARGETS}`)
    .filter(element => element.textContent || element.matches(TARGETS))
    .map(element => {
      const ancestors = ancestorsOf(element);
      const area = ancestors.find(scrolls);
      return { element, ancestors, area, box: boxOf(element) };
    });

  for (const { element, ancestors, area, box } of parts) {
    const frames = ancestors
      .slice(0, area && ancestors.indexOf(area))
      .map(boxOf)
      .filter(frame => frame.height > 0);
    const sticksOut = frames.some(
      frame =>
        box.left < frame.left - SLACK ||
        box.right > frame.right + SLACK ||
        box.top < frame.top - SLACK ||
        box.bottom > frame.bottom + SLACK,
    );
    // A preview of several lines ends in an ellipsis on purpose.
    const isPreview = getComputedStyle(element).webkitLineClamp !== 'none';
    const clips =
      !element.matches(TARGETS) &&
      !isPreview &&
      (element.scrollWidth > element.clientWidth + SLACK ||
        element.scrollHeight > element.clientHeight + 4);
    if (sticksOut || clips) {
      report('cut off', element);
    }

    for (const node of element.childNodes) {
      for (const word of node.nodeValue?.matchAll(SHORT_WORD) ?? []) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (
          range.getBoundingClientRect().height >
          1.5 * range.getClientRects()[0]!.height
        ) {
          report(`broken word "${word[0]}"`, element);
        }
      }
    }
  }

  parts.forEach((one, index) => {
    for (const other of parts.slice(index + 1)) {
      const [a, b] = [one.box, other.box];
      if (
        one.area === other.area &&
        !one.element.contains(other.element) &&
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK &&
        // Each tab's icon is drawn twice, and faded from one to the other.
        one.element.textContent !== other.element.textContent
      ) {
        report(`overlaps "${other.element.textContent}"`, one.element);
      }
    }
  });
  return faults;
}
