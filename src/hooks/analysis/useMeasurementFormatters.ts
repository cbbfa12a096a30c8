import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

interface MeasurementFormatters {
  /** 60.0, 1,090.4, 12,345: at most five digits, without the unit. */
  formatMeasuredHz: (frequencyHz: number) => string;
  /** 47, 843, 2.7k, 15k */
  formatAxisHz: (frequencyHz: number) => string;
  /** ≈74 */
  formatLevel: (levelDb: number) => string;
  /** For screen readers: about 74 decibels */
  formatSpokenLevel: (levelDb: number) => string;
}

export function useMeasurementFormatters(): MeasurementFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatCompactNumber } = useFormatters();
  return {
    formatMeasuredHz: (frequencyHz) => formatNumber(frequencyHz, frequencyHz < 9999.95 ? 1 : 0),
    formatAxisHz: (frequencyHz) =>
      frequencyHz < 1000
        ? formatNumber(frequencyHz)
        : `${formatCompactNumber(Number((frequencyHz / 1000).toPrecision(2)))}k`,
    formatLevel: (levelDb) => `≈${formatNumber(levelDb)}`,
    formatSpokenLevel: (levelDb) => t('measure.approximateLevel', { value: formatNumber(levelDb) }),
  };
}
