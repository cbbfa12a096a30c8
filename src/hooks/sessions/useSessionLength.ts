import type { SessionKind } from '@/src/data/sessions';
import {
  selectSessionSettings,
  updateSessionSettings,
} from '@/src/store/sessions/sessionSettingsSlice';

import { useAppDispatch, useAppSelector } from '../useStore';

export type TimedKind = Exclude<SessionKind, 'breathing'>;

/** Returns the length in minutes of the next session of `kind`, and its setter. */
export function useSessionLength(kind: TimedKind): [number, (lengthMin: number) => void] {
  const dispatch = useAppDispatch();
  const name = `${kind}LengthMin` as const;
  const lengthMin = useAppSelector((state) => selectSessionSettings(state)[name]);
  return [lengthMin, (value) => dispatch(updateSessionSettings({ [name]: value }))];
}
