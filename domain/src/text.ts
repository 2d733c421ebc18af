/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

/** Drops case, accents, spaces and punctuation, so that `C/O` equals `c.o.` and `Peña` equals `pena`. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[^a-z\d]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** True when each word of `query` occurs in one of `values`. An empty query matches everything. */
export function matchesSearchQuery(query: string, values: readonly (string | null)[]): boolean {
  const searchableText = values.map((value) => toSearchKey(value ?? '')).join(' ');
  return query.split(/\s+/).every((word) => searchableText.includes(toSearchKey(word)));
}

/** Code-point order, which is the same on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Replaces each `{{name}}` with that field of `values`, as the app's translations do. */
export function fillTemplate(template: string, values: Record<string, unknown>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name] ?? ''));
}
