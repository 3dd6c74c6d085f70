export function FindingScreen(): null {
  return null;
}
