import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CYCLE_COUNT, MIN_CYCLE_COUNT } from '@/src/data/breathingPatterns';
import { useBreathingSetup } from '@/src/hooks/breathing/useBreathingSetup';

import { Sheet } from '../layout/Sheet';
import { formatClock } from '../playback/formatClock';
import { AppText } from '../ui/AppText';
import { Stepper } from '../ui/Stepper';

export function CycleCountSheet(): ReactElement {
  const { t } = useTranslation();
  const { cycleCount, durationSec, updateSetup } = useBreathingSetup();
  return (
    <Sheet title={t('breathing.cycles')}>
      <Stepper
        label={t('breathing.cycles')}
        unit={t('breathing.cycleUnit', { count: cycleCount })}
        value={cycleCount}
        min={MIN_CYCLE_COUNT}
        max={MAX_CYCLE_COUNT}
        onChange={(value) => updateSetup({ cycleCount: value })}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {t('breathing.cyclesHint', { time: formatClock(durationSec) })}
      </AppText>
    </Sheet>
  );
}
