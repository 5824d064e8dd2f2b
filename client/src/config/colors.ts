import { useCSSVariable } from 'uniwind';

export type ColorName =
  | 'ground'
  | 'card'
  | 'tint'
  | 'text'
  | 'quiet'
  | 'edge'
  | 'field-edge'
  | 'leaf'
  | 'on-leaf'
  | 'ember'
  | 'alert'
  | 'glow';

/** A theme colour, for the props that take no class: icons, charts, sliders. */
export function useColor(name: ColorName): string {
  return useCSSVariable(`--color-${name}`) as string;
}
