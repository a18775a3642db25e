export function dotted(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
