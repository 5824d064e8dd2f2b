/** Runs in the page. Finds clipped or overlapping text, small targets and a jumbled focus order. */
export function layoutFaults() {
  const TARGETS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=link], input, textarea';
  const faults = [];
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  // Boxes compare only within one layer: content passes under a footer or a toast by design.
  const layerOf = ({ parentElement: parent }) =>
    !parent || parent.matches('[role=main]') || scrolls(parent) ? parent : layerOf(parent);
  const shown = (selector) =>
    [...front.querySelectorAll(selector)]
      .filter((element) => !element.closest('[inert]'))
      .filter((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 0)
      .map((item) => ({ ...item, layer: layerOf(item.element) }));

  const texts = shown('[dir="auto"], textarea').filter(({ element }) => name(element).trim());
  for (const [index, { element, box, layer }] of texts.entries()) {
    const parent = element.parentElement.getBoundingClientRect();
    const outside =
      box.left < Math.max(0, parent.left) - 1 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1;
    const cut =
      element.scrollWidth > element.clientWidth + 1 ||
      (element.matches('textarea') && element.scrollHeight > element.clientHeight + 1);
    if (outside || (cut && !element.matches('input'))) faults.push(`clipped: ${name(element)}`);

    // A one-line field may hold an icon in its padding.
    if (element.matches('input')) continue;
    for (const other of texts.slice(index + 1)) {
      if (!layer || other.layer !== layer || element.contains(other.element)) continue;
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (Math.min(across, down) > 2)
        faults.push(`overlap: ${name(element)} and ${name(other.element)}`);
    }
  }

  let previous;
  for (const target of shown(TARGETS)) {
    const { element, box, layer } = target;
    if (Math.min(box.width, box.height) < 43.5) faults.push(`small target: ${name(element)}`);
    if (element.closest('[aria-hidden=true]'))
      faults.push(`hidden, yet takes focus: ${name(element)}`);
    // The chat is an upturned list, so focus meets its newest message first.
    const upturned = layer && new DOMMatrix(getComputedStyle(layer).transform).d < 0;
    if (!upturned && previous?.layer === layer && box.bottom <= previous.box.top)
      faults.push(`focus moves up: from ${name(previous.element)} to ${name(element)}`);
    previous = target;
  }
  return faults;
}
