import type { Page } from '@playwright/test';

/**
 * Runs in the page before React loads, and listens to commits as React DevTools does. It counts
 * each component that rendered although its parent did not, which is where an update began.
 */
function installDevToolsHook() {
  const PERFORMED_WORK_FLAG = 1;

  function visitFiber(fiber, hasParentRendered: boolean) {
    const name = fiber.type?.name ?? fiber.type?.render?.name;
    const hasRendered =
      name === undefined ? hasParentRendered : !!(fiber.flags & PERFORMED_WORK_FLAG);
    if (hasRendered && !hasParentRendered) {
      window.renderCounts[name] = (window.renderCounts[name] ?? 0) + 1;
    }
    // A subtree that React skipped keeps its fibers, with the flags of an earlier commit.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child, hasRendered);
  }

  window.renderCounts = {};
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current, false),
  };
}

/** Takes effect at the next launch. */
export async function installRenderCounter(page: Page) {
  await page.addInitScript(installDevToolsHook);
}

/** Returns, by component name, how many updates began there while `work` ran. */
export async function countRenders(page: Page, work: () => Promise<unknown>) {
  await page.evaluate(() => (window.renderCounts = {}));
  await work();
  return page.evaluate<Record<string, number>>(() => window.renderCounts);
}
