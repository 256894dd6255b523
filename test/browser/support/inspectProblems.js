/**
 * Runs in the gallery's page, on the first of `problems`, so it can use nothing outside itself.
 * Steps through them by keyboard and gives a line for each thing that doesn't fit.
 */
export async function inspectProblems({ problems, leastSizes }) {
  const SLACK = 1;
  // A text box is taller than its ink: this much of it, above and below, is empty.
  const LEADING = 0.2;

  const all = (selector, within = document) => [...within.querySelectorAll(selector)];
  const boxOf = (node) => node.getBoundingClientRect();
  const nextTask = () => new Promise((resolve) => setTimeout(resolve));

  async function press(...keys) {
    for (const key of keys) {
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
      await Promise.resolve();
    }
  }

  /** Sizes are reported after a frame and drawn after that, until a frame changes nothing. */
  async function settle({ id, hasFigure }) {
    const shown = `[data-testid="${id}"] ${hasFigure ? 'svg' : ''}`;
    for (let frames = 0, before; frames < 60; frames += 1) {
      before = document.body.innerHTML;
      await new Promise(requestAnimationFrame).then(nextTask).then(nextTask).then(nextTask);
      if (before === document.body.innerHTML && document.querySelector(shown)) return;
    }
    throw new Error(`Problem ${id} was never drawn, or never came to rest.`);
  }

  function inkOf(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = boxOf(range);
    const lines = range.getClientRects();
    const empty = lines[0].height * LEADING;
    // The space at which a line wraps hangs past its box.
    const end = lines.length > 1 ? Math.min(right, boxOf(element).right) : right;
    return {
      left,
      right: end,
      top: top + empty,
      bottom: bottom - empty,
      wraps: bottom - top > lines[0].height * 1.5,
    };
  }

  const isInside = (inner, outer) =>
    Math.max(outer.left - inner.left, inner.right - outer.right) <= SLACK &&
    Math.max(outer.top - inner.top, inner.bottom - outer.bottom) <= SLACK;

  const overlap = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > SLACK &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > SLACK;

  /** Prompts have the largest limit, but for a fraction's or a power's smaller digits. */
  function leastSizeOf(element) {
    const isPrompt = element.closest('[role=region]') && !element.closest('svg, [role=math]');
    return isPrompt ? leastSizes.prompt : leastSizes.other;
  }

  function faultsOnShow() {
    const faults = [];
    const stage = document.querySelector('[role=region]');
    for (const area of [document.documentElement, stage]) {
      const hidden = Math.max(
        area.scrollHeight - area.clientHeight,
        area.scrollWidth - area.clientWidth,
      );
      if (hidden > SLACK) faults.push(`scrolls by ${hidden} px`);
    }

    const texts = all('[role=main] *')
      .filter((element) => !element.firstElementChild && element.textContent.trim())
      .map((element) => ({ element, name: `"${element.textContent}"`, ink: inkOf(element) }));
    texts.forEach(({ element, name, ink }, index) => {
      const frames = [document.body, element.closest('svg, button, [role]')];
      if (!frames.every((frame) => isInside(ink, boxOf(frame)))) faults.push(`${name} is clipped`);

      const size = parseFloat(getComputedStyle(element).fontSize) * (element.getCTM?.().a ?? 1);
      if (Math.round(size) < leastSizeOf(element)) faults.push(`${name} is too small`);

      if (ink.wraps && /^\w+$/.test(element.textContent)) faults.push(`${name} breaks in two`);

      const under = texts.slice(0, index).find((other) => overlap(ink, other.ink));
      if (under) faults.push(`${name} overlaps ${under.name}`);
    });
    return faults;
  }

  const found = [];
  for (const problem of problems) {
    const faults = new Set();
    for (const keys of problem.turns) {
      await press(...keys);
      await settle(problem);
      faultsOnShow().forEach((fault) => faults.add(fault));
    }
    if (!/Not\s*quite/.test(document.body.textContent)) faults.add('shows no feedback');
    found.push(...[...faults].map((fault) => `${problem.name}: ${fault}`));
    await press('ArrowRight');
  }
  return found;
}
