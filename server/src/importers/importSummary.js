/** Counts what an import did, by label. */
export function createImportSummary() {
  const counts = {};
  return {
    counts,
    add(label, amount = 1) {
      counts[label] = (counts[label] ?? 0) + amount;
    },
  };
}
