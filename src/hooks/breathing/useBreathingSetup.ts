import { BREATHING_PATTERNS } from '@/src/data/breathingPatterns';
import type { BreathingPattern } from '@/src/data/breathingPatterns';
import { getCycleDurationSec } from '@/src/store/breathing/breathingPosition';
import { selectBreathingSetup } from '@/src/store/breathing/breathingSetupSlice';
import type { BreathingSetup } from '@/src/store/breathing/breathingSetupSlice';
import { updateBreathingSetup } from '@/src/store/breathing/breathingThunks';

import { useAppDispatch, useAppSelector } from '../useStore';

interface EditableBreathingSetup extends BreathingSetup {
  pattern: BreathingPattern;
  durationSec: number;
  updateSetup: (changes: Partial<BreathingSetup>) => void;
}

export function useBreathingSetup(): EditableBreathingSetup {
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectBreathingSetup);
  const pattern = BREATHING_PATTERNS[setup.patternId];
  return {
    ...setup,
    pattern,
    durationSec: setup.cycleCount * getCycleDurationSec(pattern),
    updateSetup: (changes) => dispatch(updateBreathingSetup(changes)),
  };
}
