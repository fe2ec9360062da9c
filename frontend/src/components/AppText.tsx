import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-strong text-[28px] leading-9',
  heading: 'font-strong text-xl',
  body: 'font-regular text-base',
  bodyStrong: 'font-strong text-base',
  small: 'font-regular text-sm',
  smallStrong: 'font-strong text-sm',
  caption: 'font-strong text-xs',
  overline: 'font-strong text-xs uppercase tracking-[0.6px]',
};

const TONE_CLASSES = {
  content: 'text-content',
  quiet: 'text-quiet',
  link: 'text-link',
  violet: 'text-violet',
  danger: 'text-danger',
  page: 'text-page',
  white: 'text-white',
};
export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function AppText({ variant = 'body', tone = 'content', className = '', ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
