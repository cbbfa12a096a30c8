import { useLocalSearchParams } from 'expo-router';

/** The parameters of the editor and of its sheets. */
export type EntryParams = {
  /** The entry or draft. The editor starts a new entry without it. */
  id?: string;
  /** The links with which a new entry starts. */
  toneId?: string;
  sessionId?: string;
};

/** A link can repeat a parameter, which arrives as an array, or leave it empty. */
function parseParam(value: string | string[] | undefined): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function useEntryParams(): EntryParams {
  const { id, toneId, sessionId } = useLocalSearchParams();
  return { id: parseParam(id), toneId: parseParam(toneId), sessionId: parseParam(sessionId) };
}
