export const LOCALES = ['en', 'pt-BR'] as const;
export type Locale = (typeof LOCALES)[number];

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Lower case without accents or punctuation, so that `11.222.333/0001-81` matches `11222333000181`. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[!-/:-@[-`{-~]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const SEQUENCE_PREFIXES = { quotes: 'Q', loads: 'L', trips: 'T' } as const;

export type NumberedCollection = keyof typeof SEQUENCE_PREFIXES;

/** The reference that users see, such as `L-0042`. */
export function formatReference(collection: NumberedCollection, number: number): string {
  return `${SEQUENCE_PREFIXES[collection]}-${String(number).padStart(4, '0')}`;
}
