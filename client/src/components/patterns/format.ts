import type { Weather } from '@morning/core/journal/entries';
import { i18n } from '@/i18n';

const SMALLEST_P = 0.001;

export function formatLatitude(latitude: number): string {
  const side = latitude === 0 ? 'equator' : latitude > 0 ? 'north' : 'south';
  return i18n.t(`patterns.latitude.${side}`, { degrees: Math.abs(latitude) });
}

export function formatDays(count: number): string {
  return i18n.t('patterns.days', { count });
}

export function formatTags(tags: Weather[]): string {
  return tags.map((tag) => i18n.t(`common.weather.${tag}`)).join(', ');
}

export function formatFigure(value: number): string {
  return value.toFixed(2).replace('-', '−');
}

/** Rounded down, so that a p just under the threshold never reads as the threshold itself. */
export function formatP(p: number): string {
  return p < SMALLEST_P ? `p < ${SMALLEST_P}` : `p = ${(Math.floor(p * 1000) / 1000).toFixed(3)}`;
}
