import { memoize } from "@/libs/memoize";

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
};

const getNumberFormatter = memoize(() => new Intl.NumberFormat());

export function formatNumber(value: number): string {
  return getNumberFormatter().format(value);
}

/** Returns "1 plan" or "3 plans". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Removes differences of case, accents, hyphens and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øłđıßæ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s_/-]+/g, " ")
    .trim();
}

export type Fact = string | false | null | undefined;

/** Joins the `facts` that are present: "TP 218 · Seat 12A". */
export function joinFacts(facts: Fact[], separator = " · "): string {
  return facts.filter(Boolean).join(separator);
}
