import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface BannerProps {
  icon: IconName;
  message: string;
  progress?: number;
  action?: { label: string; onPress(): void; isBusy?: boolean };
  className?: string;
}

export function Banner({ icon, message, progress, action, className = 'mx-4 mb-2' }: BannerProps) {
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-[20px] border border-line bg-raised pl-4 ${action ? '' : 'pr-4'} ${className}`}
    >
      <Icon name={icon} tone="link" size={20} />
      <View className="flex-1 gap-1.5 py-2">
        <AppText variant="small">{message}</AppText>
        {progress !== undefined && <ProgressBar label={message} fraction={progress} />}
      </View>
      {action && <ActionButton variant="text" className="max-w-[45%]" {...action} />}
    </View>
  );
}
