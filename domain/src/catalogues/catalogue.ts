import { matchesSearchQuery, toSearchKey } from '../text';

export interface CatalogueEntry {
  name: string;
  aliases: readonly string[];
}

export interface Catalogue<Entry extends CatalogueEntry = CatalogueEntry> {
  entries: readonly Entry[];
  /** The entry whose name or alias equals `text`, ignoring case and punctuation. */
  findEntry: (text: string) => Entry | undefined;
  /** The entry's name, or `text` itself when it has no entry. */
  resolveName: (text: string) => string;
  /** Equal for all spellings of one entry, and for unknown texts that differ only in case or punctuation. */
  resolveKey: (text: string) => string;
  /** Entries that contain `query`, with an exact match first. */
  searchEntries: (query: string) => Entry[];
}

export function createCatalogue<Entry extends CatalogueEntry>(entries: readonly Entry[]): Catalogue<Entry> {
  const entriesByKey = new Map(
    entries.flatMap((entry) =>
      [entry.name, ...entry.aliases].map((text) => [toSearchKey(text), entry] as const),
    ),
  );
  // Most stored values are exact names, and a crew search resolves thousands of them.
  const keysByName = new Map(entries.map(({ name }) => [name, toSearchKey(name)]));

  function findEntry(text: string): Entry | undefined {
    return entriesByKey.get(toSearchKey(text));
  }

  function resolveName(text: string): string {
    return findEntry(text)?.name ?? text;
  }

  function resolveKey(text: string): string {
    return keysByName.get(text) ?? (toSearchKey(resolveName(text)) || text);
  }

  function searchEntries(query: string): Entry[] {
    const exactMatch = findEntry(query);
    const partialMatches = entries.filter(
      (entry) => entry !== exactMatch && matchesSearchQuery(query, [entry.name, ...entry.aliases]),
    );
    return exactMatch ? [exactMatch, ...partialMatches] : partialMatches;
  }

  return { entries, findEntry, resolveName, resolveKey, searchEntries };
}
