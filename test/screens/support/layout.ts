export interface Reading {
  faults: string[];
  /** All that can be read or heard. */
  texts: string[];
  headings: string[];
  /** How much taller the window must be for nothing to scroll. */
  hiddenHeight: number;
}

/** Measures the screen or sheet in front. It runs in the page, so it sees only its argument. */
export function readLayout(target: number): Reading {
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;
  const SLACK = 1;
  const AROUND_A_ROW = 96;
  const LEAST_SCROLLING_HEIGHT = 2 * target;
  const CONTROLS = `button, input, textarea, select, ${['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`)}`;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ] as const;

  const front = [...document.querySelectorAll('.app, [aria-modal=true]')].at(-1)!;
  const faults = new Set<string>();
  const inset = (side: string) =>
    parseFloat(getComputedStyle(document.body).getPropertyValue(`--inset-${side}`)) || 0;
  const screen = {
    left: 0,
    right: innerWidth,
    top: inset('top'),
    // A tab bar may reach into the margin above the home bar, as the systems' own do.
    bottom: innerHeight - inset('bottom') / 2,
  };
  const isIcon = (text: string) => /^\p{Co}$/u.test(text);
  const otherPages = [...front.querySelectorAll('[aria-hidden=true]')].filter(
    (it) => it.clientWidth >= innerWidth || it.matches('[inert]'),
  );
  const isCovered = (node: Element) => otherPages.some((page) => page.contains(node));
  const isShown = (node: Element) =>
    node.checkVisibility({ opacityProperty: true, visibilityProperty: true }) && !isCovered(node);
  const all = (selector: string) => [...front.querySelectorAll(selector)].filter(isShown);
  const nameOf = (node: Element) => node.getAttribute('aria-label') ?? node.textContent;

  /** A box for each line, drawn in from the font's height to about that of its letters. */
  function linesOf(node: Text, from = 0, to = node.length): Box[] {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 6,
        bottom: bottom - height / 6,
      }));
  }

  /** Follows a word out through its ancestors. Returns what shows of it, and what it scrolls in. */
  function trace(word: Box, node: Text) {
    const box = { ...word };
    const scrolls = new Set<string>();
    let layer: Element | undefined;
    const sticksOut = (outer: Box, start: keyof Box, end: keyof Box) =>
      box[start] < outer[start] - SLACK || box[end] > outer[end] + SLACK;

    for (let at = node.parentElement!; at !== front; at = at.parentElement!) {
      const style = getComputedStyle(at);
      const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (at.matches('[aria-live]:not([role])')) layer ??= at;
      for (const [overflow, start, end] of AXES) {
        if (style[overflow] === 'visible' || scrolls.has(overflow)) continue;
        const outer = at.getBoundingClientRect();
        if (['auto', 'scroll'].includes(style[overflow])) {
          scrolls.add(overflow);
          layer ??= at;
        } else if (hasEllipsis) {
          box[end] = Math.min(box[end], outer[end]);
          if (box[end] <= box[start]) return undefined;
        } else if (sticksOut(outer, start, end)) {
          faults.add(`clipped: ${label(node)}`);
          return undefined;
        }
      }
    }
    if (AXES.some(([axis, start, end]) => !scrolls.has(axis) && sticksOut(screen, start, end)))
      faults.add(`off screen: ${label(node)}`);
    return { box, layer, node };
  }
  const label = ({ data }: Text) => (isIcon(data) ? 'an icon' : data);

  const nodes: Text[] = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (isShown(walker.currentNode.parentElement!)) nodes.push(walker.currentNode as Text);
  }

  const words = nodes.flatMap((node) =>
    [...node.data.matchAll(/[\p{L}\d]+(:\d+)?|\S/gu)].flatMap(({ 0: word, index }) => {
      const lines = linesOf(node, index, index + word.length);
      const shown = lines.flatMap((line) => trace(line, node) ?? []);
      const width = lines.reduce((sum, { left, right }) => sum + right - left, 0);
      const couldFit = width <= innerWidth - AROUND_A_ROW;
      if (couldFit && shown.some(({ box }) => box.top >= shown[0].box.bottom))
        faults.add(`split word: ${word}`);
      return shown;
    }),
  );

  for (const [index, one] of words.entries()) {
    for (const other of words.slice(index + 1)) {
      if (one.node === other.node || one.layer !== other.layer) continue;
      const overlaps = AXES.every(
        ([, start, end]) =>
          Math.min(one.box[end], other.box[end]) - Math.max(one.box[start], other.box[start]) >
          SLACK,
      );
      if (overlaps) faults.add(`overlap: ${label(one.node)} / ${label(other.node)}`);
    }
  }

  for (const control of all(CONTROLS) as HTMLElement[]) {
    const { offsetWidth: width, offsetHeight: height, parentElement: row } = control;
    // A timeline block's size is its minutes, and a week cannot be wider than a small phone.
    if (getComputedStyle(control).position === 'absolute' && control.style.height) continue;
    const isInWeek = row!.children.length >= 7 && row!.clientWidth < 7 * target;
    if (height < target || width < (isInWeek ? target * 0.8 : target))
      faults.add(`small target: ${nameOf(control)}`);
  }

  const ruler = new OffscreenCanvas(0, 0).getContext('2d')!;
  for (const field of all(':placeholder-shown') as HTMLInputElement[]) {
    const { fontSize, fontFamily } = getComputedStyle(field);
    ruler.font = `${fontSize} ${fontFamily}`;
    if (ruler.measureText(field.placeholder).width > field.clientWidth)
      faults.add(`clipped hint: ${field.placeholder}`);
  }

  const scrollers = [...front.querySelectorAll('div')].filter(
    (it) =>
      it.scrollHeight > it.clientHeight + SLACK &&
      ['auto', 'scroll'].includes(getComputedStyle(it).overflowY) &&
      isShown(it),
  );
  for (const { clientHeight, textContent } of scrollers) {
    if (clientHeight < LEAST_SCROLLING_HEIGHT)
      faults.add(`no room to scroll: ${textContent.slice(0, 40)}`);
  }

  return {
    faults: [...faults],
    texts: [
      ...nodes.map(({ data }) => data),
      ...['aria-label', 'placeholder'].flatMap((name) =>
        all(`[${name}]`).map((it) => it.getAttribute(name)!),
      ),
    ],
    headings: all('[role=heading]').map((it) => it.textContent),
    hiddenHeight: Math.max(0, ...scrollers.map((it) => it.scrollHeight - it.clientHeight)),
  };
}

/** Resolves once the page has stopped changing, spinners aside. It runs in the page too. */
export async function comeToRest() {
  const QUIET_FRAMES = 3;
  const MOST_FRAMES = 180;
  let quiet = 0;
  const observer = new MutationObserver((changes) => {
    if (changes.some(({ target }) => !target.parentElement?.closest('[role=progressbar], [inert]')))
      quiet = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; quiet < QUIET_FRAMES && frame < MOST_FRAMES; frame++) {
    await new Promise(requestAnimationFrame);
    const isFading = document.getAnimations().some(({ playState }) => playState === 'running');
    quiet = isFading || document.fonts.status === 'loading' ? 0 : quiet + 1;
  }
  observer.disconnect();
}
