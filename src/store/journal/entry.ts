import { z } from 'zod';

export const MOODS = [1, 2, 3, 4, 5] as const;
const DEFAULT_MOOD = 3;

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 20_000;

/** The length limits are not part of the schema, because a draft keeps oversized text. */
export const journalEntrySchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  mood: z.literal(MOODS),
  /** A preset or custom tone, which may have been deleted since. */
  toneId: z.string().optional(),
  sessionId: z.string().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type Mood = JournalEntry['mood'];

const FIELD_NAMES = ['title', 'body', 'mood', 'toneId', 'sessionId'] as const;

/** The part of an entry that the user edits. */
export type EntryFields = Pick<JournalEntry, (typeof FIELD_NAMES)[number]>;
export type EntryLinks = Pick<JournalEntry, 'toneId' | 'sessionId'>;

export function createBlankFields({ toneId, sessionId }: EntryLinks): EntryFields {
  return { title: '', body: '', mood: DEFAULT_MOOD, toneId, sessionId };
}

export function areFieldsEqual(first: EntryFields, second: EntryFields): boolean {
  return FIELD_NAMES.every((name) => first[name] === second[name]);
}

/** Counts code points, so a surrogate pair such as an emoji is one character. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\udc00-\udfff]/g)?.length ?? 0);
}

/** Returns the reason why `fields` cannot be saved, or null. A mood alone may rate a session. */
export function validateFields({
  title,
  body,
  sessionId,
}: EntryFields): 'empty' | 'tooLong' | null {
  if (countCharacters(title) > MAX_TITLE_LENGTH) return 'tooLong';
  if (countCharacters(body) > MAX_BODY_LENGTH) return 'tooLong';
  return title.trim() === '' && body.trim() === '' && sessionId === undefined ? 'empty' : null;
}

/** Returns the title and the body as the text of one post. */
export function formatShareText({ title, body }: EntryFields): string {
  return `${title.trim()}\n\n${body.trim()}`.trim();
}
