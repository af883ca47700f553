/** The first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
