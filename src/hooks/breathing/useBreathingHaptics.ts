import { useEffect } from 'react';

import type { BreathingPhaseKind } from '@/src/data/breathingPatterns';
import type { HapticPattern } from '@/src/services/haptics';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';

import { useServices } from '../useServices';
import { useAppStore } from '../useStore';

const PULSE_INTERVAL_MS = 180;

/** Pulses are counted, because many Android motors render every strength alike. */
const PULSES_BY_PHASE: Record<BreathingPhaseKind, HapticPattern[]> = {
  inhale: ['heavy'],
  holdFull: ['medium', 'medium'],
  exhale: ['heavy', 'medium', 'light'],
  holdEmpty: ['light', 'light'],
};

/** Signals each phase when it begins or resumes, and the completion of the exercise. */
export function useBreathingHaptics(phaseKind: BreathingPhaseKind, isRunning: boolean): void {
  const { haptics } = useServices();
  const store = useAppStore();

  useEffect(() => {
    if (!isRunning) return;
    const timeouts = PULSES_BY_PHASE[phaseKind].map((pattern, index) =>
      setTimeout(() => haptics.playPattern(pattern), index * PULSE_INTERVAL_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [haptics, phaseKind, isRunning]);

  // The summary replaces the calling component, so completion is detected on unmount.
  useEffect(
    () => () => {
      const isCompleted = selectCurrentSession(store.getState())?.status === 'completed';
      if (isCompleted) haptics.playPattern('success');
    },
    [haptics, store],
  );
}
