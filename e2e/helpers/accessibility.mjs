import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element that has a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
