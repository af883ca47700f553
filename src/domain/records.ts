export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
