import { normalizeSearchText } from "@/libs/format/text";

interface SearchEntry<Item> {
  item: Item;
  code: string;
  text: string;
}

/** `getTexts` returns an item's code first, then its other searchable texts. */
export function buildSearchIndex<Item>(
  items: Item[],
  getTexts: (item: Item) => [string, ...string[]],
): SearchEntry<Item>[] {
  return items.map((item) => {
    const texts = getTexts(item);
    return {
      item,
      code: normalizeSearchText(texts[0]),
      text: ` ${normalizeSearchText(texts.join(" "))}`,
    };
  });
}

/**
 * Returns the items in which each word of `query` starts a word. An exact code comes first, and
 * the rest keep the order of `index`.
 */
export function searchIndex<Item>(index: SearchEntry<Item>[], query: string): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  const prefixes = normalizedQuery.split(" ").map((word) => ` ${word}`);
  const matches = index.filter(({ text }) => prefixes.every((prefix) => text.includes(prefix)));
  return [
    ...matches.filter(({ code }) => code === normalizedQuery),
    ...matches.filter(({ code }) => code !== normalizedQuery),
  ].map(({ item }) => item);
}
