import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';

import type { LookupResult } from './lookUpBarcode';

const MAX_CODE_LENGTH = 40;
/** All-digit style codes, such as 315122-111, have at most 10 digits. */
const BARCODE_ATTEMPT_PATTERN = /^\d{11,}$/;

interface ManualEntrySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmitBarcode: (code: string) => Promise<LookupResult>;
  onSubmitStyleCode: (code: string) => void;
}

export function ManualEntrySheet({
  isOpen,
  onClose,
  onSubmitBarcode,
  onSubmitStyleCode,
}: ManualEntrySheetProps) {
  const { t } = useTranslation('scanner');
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });

  const submitForm = handleSubmit(async ({ code }) => {
    const compactCode = code.replace(/[\s-]/g, '');
    if (!BARCODE_ATTEMPT_PATTERN.test(compactCode)) {
      onClose();
      onSubmitStyleCode(code.trim());
      return;
    }
    const result = await onSubmitBarcode(compactCode);
    if (result.type === 'invalid') setError('code', { message: t('manual.invalid') });
    else onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('manual.title')}>
      <Controller
        control={control}
        name="code"
        rules={{ validate: (code) => code.trim() !== '' || t('manual.required') }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('manual.label')}
            hint={t('manual.hint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            maxLength={MAX_CODE_LENGTH}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="search"
          />
        )}
      />
      <Button label={t('manual.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
