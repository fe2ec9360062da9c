import { formatDuration } from '@quipstash/core/formatDuration';
import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import type { MemeSummary } from '@/services/database/memeReads';

import { Thumbnail } from './Thumbnail';

/** Beyond these ratios a picture is letterboxed, so that a tile stays tappable and fits the screen. */
const MIN_ASPECT_RATIO = 0.45;
const MAX_ASPECT_RATIO = 2.5;

function Badge({
  label,
  icon,
  isHighlighted = false,
}: {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}) {
  return (
    <View
      className={`flex-row items-center rounded-full px-2 py-0.5 ${isHighlighted ? 'bg-fill' : 'bg-black/80'}`}
    >
      {icon && <Icon name={icon} tone="white" size={14} />}
      <AppText variant="caption" tone="white" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

interface MemeTileProps {
  meme: MemeSummary;
  /** Defined only while the grid is selecting. */
  isSelected?: boolean;
  onPress(memeId: string): void;
  onLongPress?(memeId: string): void;
}

export const MemeTile = memo(function MemeTile({ meme, isSelected, onPress, onLongPress }: MemeTileProps) {
  const isDuplicate = meme.duplicateOfId !== null;
  const isTagging = !isDuplicate && (meme.tagStatus === 'pending' || meme.tagStatus === 'tagging');
  return (
    <Pressable
      testID="meme-tile"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={meme.label}
      onPress={() => onPress(meme.id)}
      onLongPress={onLongPress && (() => onLongPress(meme.id))}
      className="justify-end overflow-hidden rounded-2xl active:opacity-80"
      style={{ aspectRatio: clamp(meme.width / meme.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
    >
      <Thumbnail mediaKey={meme.thumbKey} />
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <View className="flex-row flex-wrap gap-1 p-2">
        {meme.mediaType === 'gif' && <Badge label="GIF" />}
        {meme.mediaType === 'video' && (
          <Badge icon="play-arrow" label={formatDuration(meme.durationMs ?? 0)} />
        )}
        {isTagging && <Badge label="tagging…" isHighlighted />}
        {isDuplicate && <Badge label="duplicate?" isHighlighted />}
      </View>
    </Pressable>
  );
});
