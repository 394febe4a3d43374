import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { SIZE } from '../../src/ui/theme/tokens';

const APP_SELECTOR = '.app';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'input, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
/** These rules judge only the part of a control that is in view. */
const VIEWPORT_DEPENDENT_RULE_IDS = ['target-size', 'label-content-name-mismatch'];
const DRAG_STEP_COUNT = 6;

interface Violation {
  ruleId: string;
  selector: string;
  html: string;
}

async function findViolations(page: Page, scopeSelector: string): Promise<Violation[]> {
  // Legacy mode runs in the page itself, without a second page that merges the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .include(scopeSelector)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, html }) => ({ ruleId: id, selector: String(target[0]), html })),
  );
}

/** Drags the list that clips `control` upwards, which expands an enclosing sheet, and scrolls to `control`. */
async function revealControl(page: Page, control: Locator): Promise<void> {
  const { x, y } = await control.evaluate((element) => {
    let list = element;
    while (list.parentElement && getComputedStyle(list).overflowY === 'visible') list = list.parentElement;
    return list.getBoundingClientRect();
  });
  await page.mouse.move(x + 1, y + 1);
  await page.mouse.down();
  await page.mouse.move(x + 1, 0, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Checks a control again in full view, because the edge of its list may have clipped it. */
async function confirmViolation(page: Page, { ruleId, selector }: Violation): Promise<boolean> {
  if (!VIEWPORT_DEPENDENT_RULE_IDS.includes(ruleId)) return true;
  await revealControl(page, page.locator(selector));
  return (await findViolations(page, selector)).length > 0;
}

async function findSmallControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(APP_SELECTOR)
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? innerText,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < SIZE.touchTarget)
    .map(({ name, width, height }) => `control "${name}" is ${width} × ${height}, under ${SIZE.touchTarget}`);
}

/** Returns a message for each undersized control and each axe violation. It may scroll `page`. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  const messages = await findSmallControls(page);
  for (const violation of await findViolations(page, APP_SELECTOR)) {
    if (await confirmViolation(page, violation)) messages.push(`${violation.ruleId}: ${violation.html}`);
  }
  return messages;
}
