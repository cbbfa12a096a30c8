import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renameAuthor } from '@/src/api/feed/feedData';
import { updateFeed } from '@/src/api/feed/feedQuery';
import {
  isValidDisplayName,
  MAX_DISPLAY_NAME_LENGTH,
  measureTextLength,
} from '@/src/api/inputRules';
import { renameAccount } from '@/src/store/community/accountThunks';

import { useAppDispatch } from '../useStore';

import { useErrorTranslator } from './useErrorTranslator';

export interface DisplayNameForm {
  name: string;
  errorMessage: string | undefined;
  isValid: boolean;
  isPending: boolean;
  changeName: (name: string) => void;
  submitName: () => void;
}

export function useDisplayNameForm(initialName: string, onSaved: () => void): DisplayNameForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const translateError = useErrorTranslator();
  const [name, setName] = useState(initialName);

  const { isPending, error, mutate, reset } = useMutation({
    mutationFn: () => dispatch(renameAccount(name.trim())),
    onSuccess: ({ uid, displayName }) => updateFeed(queryClient, renameAuthor(uid, displayName)),
  });

  function getErrorMessage(): string | undefined {
    if (measureTextLength(name) > MAX_DISPLAY_NAME_LENGTH) {
      return t('account.name.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH });
    }
    return error === null ? undefined : translateError(error);
  }

  const isValid = isValidDisplayName(name);
  return {
    name,
    errorMessage: getErrorMessage(),
    isValid,
    isPending,
    changeName(newName) {
      setName(newName);
      if (error !== null) reset();
    },
    submitName() {
      if (isValid && !isPending) mutate(undefined, { onSuccess: () => onSaved() });
    },
  };
}
