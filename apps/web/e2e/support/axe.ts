import AxeBuilder from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Describes each way in which the current screen misses WCAG 2.2 AA. */
export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(
    ({ id, nodes: [node] }) =>
      `${page.url()} ${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
  );
}
