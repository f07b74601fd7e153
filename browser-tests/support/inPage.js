// These functions are sent to the page, so each stands alone.

/**
 * Does what a phone's text size setting does: type and its lines grow, while boxes, icons and drawings don't. A scale of 1 undoes it.
 * react-native-web keeps `allowFontScaling` and `maxFontSizeMultiplier` out of the DOM, so they are read from React's tree.
 */
export function scaleText(scale) {
  for (const [element, style] of window.unscaledTexts ?? []) Object.assign(element.style, style);

  function limitOf(element) {
    const fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber$"))];
    for (let owner = fiber; owner; owner = owner.return) {
      if (owner.memoizedProps?.allowFontScaling === false) return 1;
      if (owner.memoizedProps?.maxFontSizeMultiplier) return owner.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }
  const hasText = (element) =>
    element.matches("[dir=auto], input, textarea") || [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
  const texts = scale === 1 ? [] : [...document.querySelectorAll("body :not(svg *)")].filter(hasText);
  const scaled = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const grown = (size) => (size.endsWith("px") ? `${parseFloat(size) * Math.min(scale, limitOf(element))}px` : size);
    return { fontSize: grown(fontSize), lineHeight: grown(lineHeight) };
  });
  window.unscaledTexts = texts.map((element) => [element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight }]);
  texts.forEach((element, index) => Object.assign(element.style, scaled[index]));
}

/** Missing translations, small targets, and text that is cut, spills out of its box or has too little room. */
export function layoutFaults() {
  const CONTROLS = "a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider], [role=checkbox], [role=link]";
  const LEAST_SCROLLER_HEIGHT = 120;
  // Longer ones, such as addresses and some German compounds, may break.
  const SHORT_WORD = /(?<=^|\s)\p{L}{2,14}(?=[.,:;?!]?(\s|$))/gu;

  const front = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest("[inert], [aria-hidden=true]:has([role=main])");
  const all = (selector) => [...front.querySelectorAll(selector)].filter(shown);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const inSideScroller = (element) => element && (scrolls(element, "X") || inSideScroller(element.parentElement));
  const faults = document.body.innerText.match(/\[missing .*?\]|\bundefined\b|\bNaN\b/g) ?? [];

  for (const control of all(CONTROLS).filter((element) => !element.closest("[aria-hidden=true]"))) {
    const { width, height, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    if (width > 0 && Math.min(width, height) < 43.5) faults.push(`"${name}" is ${width} × ${height}`);
    if (right > innerWidth + 1 && !inSideScroller(control)) faults.push(`"${name}" runs off the screen`);
  }

  function spills(text) {
    const inner = text.getBoundingClientRect();
    for (let box = text.parentElement; box !== document.body && !scrolls(box, "X") && !scrolls(box, "Y"); box = box.parentElement) {
      const { overflow, backgroundColor, borderBottomWidth, position } = getComputedStyle(box);
      const outer = box.getBoundingClientRect();
      const hasEdge = overflow !== "visible" || backgroundColor !== "rgba(0, 0, 0, 0)" || borderBottomWidth !== "0px";
      if (hasEdge && Math.max(outer.left - inner.left, inner.right - outer.right, outer.top - inner.top, inner.bottom - outer.bottom) > 1)
        return true;
      if (position === "absolute") break;
    }
    return (inner.left < -1 || inner.right > innerWidth + 1) && !inSideScroller(text);
  }

  function brokenWords(text) {
    const nodes = [text, ...text.querySelectorAll("*")].flatMap((part) => [...part.childNodes]).filter((node) => node instanceof Text);
    const range = new Range();
    return nodes.flatMap((node) =>
      [...node.data.matchAll(SHORT_WORD)].filter(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  for (const text of all("[dir=auto]:not(input, textarea), h1, p, label, button").filter((element) => element.innerText.trim())) {
    const name = `"${text.innerText.slice(0, 60)}"`;
    const style = getComputedStyle(text);
    // A preview may end in an ellipsis. A tab's name may not.
    const mayBeCut = (style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none") && !text.closest("[role=tab]");
    const overflows = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + parseFloat(style.fontSize) / 2;
    if (overflows && !mayBeCut) faults.push(`${name} is cut`);
    if (spills(text)) faults.push(`${name} spills out of its box`);
    faults.push(...brokenWords(text).map(([word]) => `"${word}" breaks in ${name}`));
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.push("the page scrolls sideways");
  const heights = all("[role=main] div").flatMap((element) => (scrolls(element, "Y") ? [element.clientHeight] : []));
  if (heights.length > 0 && Math.max(...heights) < LEAST_SCROLLER_HEIGHT) faults.push(`only ${Math.max(...heights)} points are left to scroll in`);
  return faults;
}
