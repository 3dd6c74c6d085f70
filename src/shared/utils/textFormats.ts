/** Groups a full or partial car number by four digits: `6243 8718`. */
export function formatCarNumber(carNumber: string): string {
  return `${carNumber.slice(0, 4)} ${carNumber.slice(4)}`.trim();
}

/** Returns the first letters of the first two words of `name`, in upper case. */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

/** Formats as `m:ss`, rounding down. A negative duration is `0:00`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
