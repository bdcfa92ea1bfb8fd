/** The cells from `start` up to `end` on one row of the detector's mask. */
export type Run = { row: number; start: number; end: number };

/**
 * Decodes pairs of flat indexes into a mask of `rowLength` columns. Runs of one row are joined
 * across a gap of at most `getMaxGap`, where the mask breaks inside a word.
 */
export function decodeRuns(
  edges: Int32Array,
  rowLength: number,
  getMaxGap: (column: number, row: number) => number,
): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index < edges.length; index += 2) {
    const row = Math.floor(edges[index] / rowLength);
    const start = edges[index] % rowLength;
    const end = edges[index + 1] % rowLength;
    const previous = runs.at(-1);
    if (previous?.row === row && start - previous.end <= getMaxGap(start, row)) {
      previous.end = end;
    } else {
      runs.push({ row, start, end });
    }
  }
  return runs;
}

/** Groups `runs`, sorted by row and column, into connected components with union-find. */
export function groupRuns(runs: Run[]): Run[][] {
  const parents = runs.map((_, index) => index);
  const findRoot = (index: number): number => {
    while (parents[index] !== index) {
      parents[index] = parents[parents[index]];
      index = parents[index];
    }
    return index;
  };

  let firstAbove = 0;
  runs.forEach(({ row, start, end }, index) => {
    const isBefore = (run: Run): boolean =>
      run.row < row - 1 || (run.row === row - 1 && run.end <= start);
    while (isBefore(runs[firstAbove])) firstAbove++;
    for (let above = firstAbove; runs[above].row < row && runs[above].start < end; above++) {
      parents[findRoot(above)] = findRoot(index);
    }
  });

  const groups = runs.map((): Run[] => []);
  runs.forEach((run, index) => groups[findRoot(index)].push(run));
  return groups.filter((group) => group.length > 0);
}
