import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { z } from 'zod';

import { describeError } from '@/utils/describeError';

import { ActionButton } from './ActionButton';
import { FormInput } from './FormInput';

const SUBMISSION_ERROR = 'submission';

interface SingleFieldFormProps {
  label: string;
  /** The schema that the server validates this value with. */
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel: string;
  /** Replaces `submitLabel` after a rejected submission, until the value changes. */
  retryLabel?: string;
  /** Receives the parsed value. A rejection is shown beside the field, which keeps its text. */
  onSubmit(value: string): Promise<unknown>;
  inputProps?: TextInputProps;
}

export function SingleFieldForm({
  label,
  schema,
  initialValue = '',
  submitLabel,
  retryLabel = submitLabel,
  onSubmit,
  inputProps,
}: SingleFieldFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const { isSubmitting, errors } = formState;

  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).catch((error: unknown) =>
      setError('value', { type: SUBMISSION_ERROR, message: describeError(error) }),
    ),
  );

  function submitOnce(): void {
    if (!isSubmitting) void submitForm();
  }

  return (
    <View className="gap-4">
      <FormInput
        control={control}
        name="value"
        label={label}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={submitOnce}
        {...inputProps}
      />
      <ActionButton
        label={errors.value?.type === SUBMISSION_ERROR ? retryLabel : submitLabel}
        isBusy={isSubmitting}
        onPress={submitOnce}
      />
    </View>
  );
}
