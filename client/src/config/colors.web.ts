/** The browser resolves the variable itself, which saves reading styles at launch. */
export function useColor(name: string): string {
  return `var(--color-${name})`;
}
