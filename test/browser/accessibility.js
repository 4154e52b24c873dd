import axe from 'axe-core';

const FAILING_IMPACTS = new Set(['serious', 'critical']);

/** Returns one line for each element of `page` with a serious or critical axe violation. */
export async function listAccessibilityFaults(page) {
    // Parsing axe takes longer than running it, so each document loads it once.
    if (!(await page.evaluate(() => 'axe' in globalThis))) {
        await page.evaluate(axe.source);
    }
    const violations = await page.evaluate(async () => {
        const results = await globalThis.axe.run({ resultTypes: ['violations'] });
        return results.violations;
    });
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.has(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}
