import { stopSchema } from '../trips/schemas';
import type { CollectionName } from './collections';

/**
 * `document` without the list items that break its schema. A trip's stops are the only items that a client
 * writes and `firestore.rules` cannot check, so every reader of a stored trip passes it through here.
 */
export function dropMalformedItems<Document extends object>(
  collection: CollectionName,
  document: Document,
): Document {
  if (collection !== 'trips' || !('stops' in document)) return document;
  const stops = (document.stops as unknown[]).flatMap((stop) => stopSchema.safeParse(stop).data ?? []);
  return { ...document, stops };
}
