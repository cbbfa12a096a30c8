import { createEntry } from '@/testing/createPracticeRecords';

import { groupByMonth } from '../groupByMonth';
import { createExcerpt, parseSearchTerms, searchEntries } from '../search';

function isFound(query, fields) {
  return searchEntries([createEntry(fields)], parseSearchTerms(query)).length === 1;
}

describe('searchEntries', () => {
  it.each([
    ['letter case', 'BOWL', 'The bowl'],
    ['accents in the text', 'serenite', 'Sérénité'],
    ['accents in the query', 'coração', 'coracao'],
    ['decomposed accents', 'séance', 'se\u0301ance'],
    ['ligatures', 'coeur', 'Cœur'],
    ['curly apostrophes', "l'eau", 'l’eau'],
    ['stray spaces', '  large \u00a0 bowl ', 'large bowl'],
    ['word order', 'bowl large', 'large bowl'],
  ])('ignores %s', (_name, query, body) => {
    expect(isFound(query, { body })).toBe(true);
  });

  it('matches words across the title and the body', () => {
    expect(isFound('morning gong', { title: 'Morning', body: 'A gong' })).toBe(true);
  });

  it('requires every word', () => {
    expect(isFound('bowl gong', { body: 'A bowl' })).toBe(false);
  });

  it('treats pattern syntax as text', () => {
    expect(isFound('.*', { body: 'A bowl' })).toBe(false);
    expect(isFound('(528', { body: 'A bowl (528 Hz)' })).toBe(true);
  });

  it('returns every entry for a blank query', () => {
    expect(isFound('   ', {})).toBe(true);
  });
});

describe('createExcerpt', () => {
  it('joins lines', () => {
    expect(createExcerpt('First\n\nsecond', [])).toBe('First second');
  });

  it('starts at a word shortly before a distant match', () => {
    expect(createExcerpt(`${'bowl '.repeat(100)}sérénité`, ['serenite'])).toMatch(
      /^…(bowl ){1,8}sérénité$/,
    );
  });

  it('shows the start if only the title matches', () => {
    expect(createExcerpt('A long evening', ['gong'])).toBe('A long evening');
  });
});

it('puts a heading before the first entry of each local month', () => {
  const entries = [
    '2027-02-01T00:00',
    '2027-01-31T23:59',
    '2027-01-01T00:00',
    '2026-01-15T12:00',
  ].map((localTime) =>
    createEntry({ id: localTime, createdAt: new Date(localTime).toISOString() }),
  );
  const types = groupByMonth(entries).map(({ type }) => type);
  expect(types).toEqual(['heading', 'entry', 'heading', 'entry', 'entry', 'heading', 'entry']);
});
