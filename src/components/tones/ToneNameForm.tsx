import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TONE_NAME_LENGTH, toneNameSchema } from '@/src/store/tones/customTonesSlice';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface ToneNameFormProps {
  /** Omitted for a new tone, whose field takes the focus at once. */
  initialName?: string;
  /** Called at most once, with a valid name. */
  onSubmit: (name: string) => void;
}

/** The name field and Save button of a custom tone. */
export function ToneNameForm({ initialName, onSubmit }: ToneNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName ?? '');
  const [errorCause, setErrorCause] = useState<'empty' | 'tooLong' | null>(null);
  // A ref, because two presses can arrive before the next render.
  const isSubmittedRef = useRef(false);

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorCause(null);
  }

  function handleSubmit(): void {
    if (isSubmittedRef.current) return;
    const result = toneNameSchema.safeParse(text);
    if (!result.success) {
      setErrorCause(result.error.issues[0].code === 'too_big' ? 'tooLong' : 'empty');
      return;
    }
    isSubmittedRef.current = true;
    onSubmit(result.data);
  }

  return (
    <>
      <TextField
        label={t('tones.name.label')}
        placeholder={t('tones.name.placeholder')}
        error={
          errorCause === null
            ? undefined
            : t(`tones.name.errors.${errorCause}`, { max: MAX_TONE_NAME_LENGTH })
        }
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        returnKeyType="done"
        submitBehavior="submit"
        autoFocus={initialName === undefined}
      />
      <Button label={t('common.save')} onPress={handleSubmit} />
    </>
  );
}
