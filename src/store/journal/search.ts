import type { JournalEntry } from './entry';

/** Unicode does not decompose these. Phone keyboards type curly quotes for straight ones. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const EXCERPT_LENGTH = 240;
/** The text that an excerpt shows before the first match. */
const MATCH_CONTEXT_LENGTH = 30;

const foldedCharacters = new Map(Object.entries(ASCII_EQUIVALENTS));
/** An edit replaces the entry object, so a cached text is never stale. */
const searchTexts = new WeakMap<JournalEntry, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes letter case and accents. */
function foldText(text: string): string {
  let foldedText = text.toLowerCase();
  const pattern = /[\u00c0-\u036f\u1e00-\u201d]/g;
  // On Hermes, one split per distinct character is faster than one `replace` match per occurrence.
  for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
    const replacement = foldCharacter(match[0]);
    if (replacement === match[0]) continue;
    foldedText = foldedText.split(match[0]).join(replacement);
    pattern.lastIndex = match.index;
  }
  return foldedText;
}

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    searchText = foldText(`${entry.title}\n${entry.body}`);
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}

/** Returns the entries whose title or body contains every one of `terms`, in their given order. */
export function searchEntries(entries: JournalEntry[], terms: string[]): JournalEntry[] {
  if (terms.length === 0) return entries;
  return entries.filter((entry) => {
    const searchText = getSearchText(entry);
    return terms.every((term) => searchText.includes(term));
  });
}

/** Returns the start of `body` on one line, or the passage where the first of `terms` occurs. */
export function createExcerpt(body: string, terms: string[]): string {
  // Folding can shift an index by a few characters, which the context absorbs.
  const matchIndex = terms.length === 0 ? 0 : foldText(body).indexOf(terms[0]);
  const contextIndex = Math.max(0, matchIndex - MATCH_CONTEXT_LENGTH);
  const spaceIndex = body.slice(0, contextIndex).lastIndexOf(' ');
  const startIndex = Math.max(spaceIndex + 1, contextIndex - MATCH_CONTEXT_LENGTH);
  const excerpt = body
    .slice(startIndex, startIndex + EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
