import { useTranslation } from 'react-i18next';

import { describeApiError } from '@/src/api/describeApiError';

/** Returns a function that gives the user's message for the error of a request. */
export function useErrorTranslator(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const { messageKey, values } = describeApiError(error);
    return t(messageKey, { ...values, defaultValue: '' });
  };
}
