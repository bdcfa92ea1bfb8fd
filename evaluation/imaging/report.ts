/** The result of one check on one generated item. `file` is the image that it concerns. */
export type Outcome = { check: string; group: string; isPassed: boolean; file: Uint8Array };

/** Returns one line for each check, and one for each of its groups. */
export function formatOutcomes(outcomes: Omit<Outcome, 'file'>[]): string {
  const formatLine = (label: string, subset: typeof outcomes): string => {
    const passedCount = subset.filter(({ isPassed }) => isPassed).length;
    const percentage = ((100 * passedCount) / subset.length).toFixed(1);
    return `${label.padEnd(36)}${`${passedCount} of ${subset.length}`.padStart(10)}  ${percentage}%`;
  };
  return [...new Set(outcomes.map(({ check }) => check))]
    .flatMap((check) => {
      const subset = outcomes.filter((outcome) => outcome.check === check);
      const groupLines = [...new Set(subset.map(({ group }) => group))].sort().map((group) =>
        formatLine(
          `  ${group}`,
          subset.filter((outcome) => outcome.group === group),
        ),
      );
      return [formatLine(check, subset), ...groupLines];
    })
    .join('\n');
}
