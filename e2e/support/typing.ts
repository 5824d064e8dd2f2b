import { field } from './app';

/** Runs in the page. React reports each commit to this hook, in production builds too. */
export function watchRenders() {
  const PERFORMED_WORK = 1;
  const firstElement = (fiber) =>
    !fiber || fiber.stateNode instanceof Element ? fiber?.stateNode : firstElement(fiber.child);

  function collect(fiber) {
    if (fiber.flags & PERFORMED_WORK) window.rendered?.push(firstElement(fiber));
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) collect(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => collect(root.current),
  };
}

/** Types on a CPU slowed four times, and counts what went wrong. Needs `watchRenders`. */
export async function typeSlowed(page, name, text) {
  const input = field(page, name);
  await input.click();
  await page.waitForTimeout(1500);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.evaluate(() => (window.rendered = []));

  // Sent without waiting for the page, as a keyboard sends them.
  await Promise.all(
    [...text].map((key) => devtools.send('Input.dispatchKeyEvent', { type: 'char', text: key })),
  );
  await page.waitForTimeout(500);

  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  return input.evaluate((element) => {
    const inside = window.rendered.filter((rendered) =>
      element.parentElement.contains(rendered),
    ).length;
    return { typed: element.value, inside, outside: window.rendered.length - inside };
  });
}
