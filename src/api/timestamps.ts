export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export function parseNullableTimestamp(timestamp: string | null): number | null {
  return timestamp === null ? null : Date.parse(timestamp);
}
