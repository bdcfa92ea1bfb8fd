export function sumValues<T>(items: T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the value below which `share` of the total weight lies, or 0 with no samples. */
export function getWeightedQuantile(
  samples: { value: number; weight: number }[],
  share = 0.5,
): number {
  let remainingWeight = share * sumValues(samples, ({ weight }) => weight);
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}
