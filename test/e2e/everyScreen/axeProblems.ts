import AxeBuilder from '@axe-core/playwright';

export async function findAxeProblems(page) {
  // Legacy mode runs in the page itself, without opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `axe ${id}: ${node.html}`));
}
