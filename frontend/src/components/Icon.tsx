import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorRole } from '@/constants/theme';
import { usePalette } from '@/utils/usePalette';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export type IconTone = ColorRole | 'white';

/** Decorative: the control that contains it carries the label. */
export function Icon({
  name,
  tone = 'content',
  size = 24,
}: {
  name: IconName;
  tone?: IconTone;
  size?: number;
}) {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={tone === 'white' ? 'white' : palette[tone]} />
  );
}
