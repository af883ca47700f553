import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TIMEOUT_MS = 30_000;

/** Retries, because text has a lower contrast while it fades in. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_AA_TAGS)
      .exclude('.system-bars')
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }).toPass({ timeout: TIMEOUT_MS, intervals: [500, 5000] });
}
