/** Counts Unicode code points, as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? '';
}

/** Returns the first letters of the first and the last word of `displayName`. */
export function getInitials(displayName: string): string {
  const letters = displayName
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}
