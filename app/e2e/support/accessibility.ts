import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

/** Audits the screen once `content` is visible. The assertion is soft, so that one flow reports all its screens. */
export async function expectAccessibleScreen(content: Locator): Promise<void> {
  await expect(content.first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page: content.page() })
    .include(['iframe', '.app'])
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect.soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
