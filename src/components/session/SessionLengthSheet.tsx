import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SESSION_MINUTES, MIN_SESSION_MINUTES } from '@/src/data/sessions';
import { useSessionLength } from '@/src/hooks/sessions/useSessionLength';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Stepper } from '../ui/Stepper';

/** They span the range, so that any length is a few steps from one of them. */
const SHORTCUTS_MIN = [5, 15, 30, 60, 120, 180];

/** The `kind` parameter names the tool whose length is set. It defaults to the timer. */
export function SessionLengthSheet(): ReactElement {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams();
  const [lengthMin, setLengthMin] = useSessionLength(
    kind === 'binaural' || kind === 'resequencer' ? kind : 'timer',
  );
  const title = t('session.length');
  return (
    <Sheet title={title}>
      <Stepper
        label={title}
        unit={t('session.minuteUnit')}
        value={lengthMin}
        min={MIN_SESSION_MINUTES}
        max={MAX_SESSION_MINUTES}
        onChange={setLengthMin}
      />
      <SegmentedPicker
        label={title}
        options={SHORTCUTS_MIN.map((value) => ({ value, label: String(value) }))}
        value={lengthMin}
        onChange={setLengthMin}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {t('session.lengthHint')}
      </AppText>
    </Sheet>
  );
}
