import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  filled: { className: 'border-fill bg-fill', tone: 'white' },
  outlined: { className: 'border-line bg-card', tone: 'content' },
  text: { className: 'border-transparent', tone: 'link' },
  destructive: { className: 'border-danger bg-danger', tone: 'page' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ActionButtonProps) {
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full border px-4 py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <Spinner isOnFill={variant === 'filled' || variant === 'destructive'} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} size={20} />}
      <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
