export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Returns a copy of `ids` that has `id` exactly when `ids` does not. */
export function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) {
    toggledIds.add(id);
  }
  return toggledIds;
}
