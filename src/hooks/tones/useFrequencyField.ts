import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseFrequencyInput } from '@/src/i18n/parseFrequencyInput';
import type { FrequencyInputError, FrequencyRange } from '@/src/i18n/parseFrequencyInput';

import { useFormatters } from '../useFormatters';

const EXAMPLE_HZ = 136.1;

export interface FrequencyField {
  text: string;
  hint: string;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  /** Returns the typed frequency, or sets `errorMessage` and returns null. */
  validateText: () => number | null;
}

/** The state of a text field for a frequency within `range`. */
export function useFrequencyField(
  initialHz: number | undefined,
  range: FrequencyRange,
): FrequencyField {
  const { t } = useTranslation();
  const { language, formatCompactNumber, formatFrequency } = useFormatters();
  const [text, setText] = useState(initialHz === undefined ? '' : formatCompactNumber(initialHz));
  const [error, setError] = useState<FrequencyInputError | null>(null);
  const limits = { min: formatFrequency(range.minHz), max: formatFrequency(range.maxHz) };

  function describeError(inputError: FrequencyInputError): string {
    if (inputError.cause === 'ambiguous')
      return t('tones.frequencyInput.errors.ambiguous', {
        lower: formatFrequency(inputError.lowerHz),
        higher: formatFrequency(inputError.higherHz),
      });
    return t(`tones.frequencyInput.errors.${inputError.cause}`, {
      ...limits,
      example: formatCompactNumber(EXAMPLE_HZ),
    });
  }

  return {
    text,
    hint: t('tones.frequencyInput.hint', limits),
    errorMessage: error === null ? undefined : describeError(error),
    changeText(newText) {
      setText(newText);
      setError(null);
    },
    validateText() {
      const result = parseFrequencyInput(text, language, range);
      if ('frequencyHz' in result) return result.frequencyHz;
      setError(result.error);
      return null;
    },
  };
}
