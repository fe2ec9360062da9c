import { Pressable } from 'react-native';

import { Icon, type IconName, type IconTone } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: IconTone;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${isFilled ? 'bg-fill' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone={isFilled ? 'white' : tone} />
    </Pressable>
  );
}
