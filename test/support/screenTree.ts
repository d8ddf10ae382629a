import { expect } from '@playwright/test';
import type { Phone } from './Phone';

type Pattern = string | RegExp;
type Action = (phone: Phone) => Promise<unknown>;
/** A button's accessible name, or any other action. */
type Opener = Pattern | Action;

/** A tab, pushed screen, chart panel or sheet, and those that open from it. */
export interface ScreenNode {
  name: string;
  open: Action;
  /** Visible once the content has loaded. */
  expectedText: Pattern;
  children: ScreenNode[];
  close: Action;
}

function createNodeFactory(close: Action) {
  return (name: string, opener: Opener, expectedText: Pattern, children: ScreenNode[] = []) => {
    const open = typeof opener === 'function' ? opener : (phone) => pressTopmost(phone, opener);
    return { name, open, expectedText, children, close } satisfies ScreenNode;
  };
}

/** The topmost sheet, or the whole page when none is open. */
function getTopLayer({ page }: Phone) {
  return page.locator('body, [aria-modal]').last();
}

function pressTopmost(phone: Phone, name: Pattern) {
  return getTopLayer(phone).getByRole('button', { name, exact: true }).first().click();
}

export function pressButtons(...names: Pattern[]): Action {
  return async (phone) => {
    for (const name of names) await pressTopmost(phone, name);
  };
}

export const selectTool = (name: Pattern) => pressButtons('Chart tools', name);

export const defineScreen = createNodeFactory(({ page }) =>
  page.getByLabel(/back$/i).filter({ visible: true }).click(),
);

/** A chart panel or a sheet. */
export const defineOverlay = createNodeFactory((phone) => pressTopmost(phone, 'Close'));

/** A state of its parent that is not undone afterwards. */
export const defineState = createNodeFactory(async () => {});

export function defineTab(name: string, expectedText: Pattern, children: ScreenNode[]) {
  return defineState(name, (phone) => phone.openTab(name), expectedText, children);
}

/** Opens `node` and its descendants depth first, and calls `onVisit` with each one showing. */
export async function visitScreens(
  phone: Phone,
  node: ScreenNode,
  onVisit: (name: string) => Promise<void>,
) {
  await node.open(phone);
  const content = getTopLayer(phone).getByText(node.expectedText).filter({ visible: true });
  await expect(content.first(), `content of ${node.name}`).toBeVisible();
  await onVisit(node.name);
  for (const child of node.children) await visitScreens(phone, child, onVisit);
  await node.close(phone);
}
