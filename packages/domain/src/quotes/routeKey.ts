import { normalizeSearchText } from '../core';
import type { Quote } from './schemas';

/** Equal for routes that differ only in case, accents or punctuation. */
export function getRouteKey({ origin, destination }: Pick<Quote, 'origin' | 'destination'>): string {
  return `${normalizeSearchText(origin)}>${normalizeSearchText(destination)}`;
}
