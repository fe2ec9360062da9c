import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/utils/usePalette';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface FormInputProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

export function FormInput<Values extends FieldValues>({
  control,
  name,
  label,
  ...inputProps
}: FormInputProps<Values>) {
  const palette = usePalette();
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View className="gap-2">
      <AppText variant="overline" tone="quiet">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={2}
        className={`min-h-12 rounded-full border bg-card px-5 py-2 font-regular text-[16px] text-content outline-none ${error ? 'border-danger' : 'border-line'} focus:border-accent`}
        {...inputProps}
      />
      <ErrorText message={error?.message} />
    </View>
  );
}
