import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';

import { PlotBadge } from './PlotBadge';

interface SignalBadgeProps<Value> {
  isListening: boolean;
  readouts: ReadoutChannel<Value>;
  selectHasSignal: (value: Value) => boolean;
}

/** Shown while the microphone starts and while it hears nothing. */
export function SignalBadge<Value>({
  isListening,
  readouts,
  selectHasSignal,
}: SignalBadgeProps<Value>): ReactElement | null {
  const { t } = useTranslation();
  if (useReadout(readouts, selectHasSignal)) return null;
  return (
    <PlotBadge
      icon="microphone-outline"
      label={t(isListening ? 'measure.noSignal' : 'measure.waiting')}
    />
  );
}
