import { MAX_CAPTION_LENGTH } from '@quipstash/core/models/draft';
import { truncateText } from '@quipstash/core/models/fields';
import type { Ref } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { changeLayer, closeUndoGroup, deleteLayer } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/store';
import { usePalette } from '@/utils/usePalette';

import type { CanvasLayer } from './useCanvasLayers';

/** About as many characters as one row holds on a small phone. */
const SINGLE_ROW_LENGTH = 28;

function getWarning({ layer, isOverflowing }: CanvasLayer): string | undefined {
  if (isOverflowing) return 'Too long for this picture. Shorten it.';
  if (layer.text.length >= MAX_CAPTION_LENGTH)
    return `A caption can have up to ${MAX_CAPTION_LENGTH} characters.`;
  return undefined;
}

interface CaptionFieldProps {
  ref: Ref<TextInput>;
  selected: CanvasLayer;
  /** The return key starts a new line, so closing the keyboard needs a button. */
  showsDoneButton: boolean;
}

export function CaptionField({ ref, selected, showsDoneButton }: CaptionFieldProps) {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { layer, index, isEmpty } = selected;

  function changeText(text: string): void {
    dispatch(
      changeLayer({ index, fields: { text: truncateText(text, MAX_CAPTION_LENGTH) }, undoGroup: 'typing' }),
    );
  }

  return (
    <View className="gap-1 py-1 pl-4 pr-2">
      <View className="flex-row items-center gap-1.5">
        <TextInput
          ref={ref}
          multiline
          numberOfLines={layer.text.includes('\n') || layer.text.length > SINGLE_ROW_LENGTH ? 2 : 1}
          aria-label={`Text ${index + 1}`}
          placeholder="Type a caption"
          value={layer.text}
          maxLength={MAX_CAPTION_LENGTH}
          autoFocus={isEmpty}
          onChangeText={changeText}
          onBlur={() => dispatch(closeUndoGroup())}
          // In landscape Android would cover the preview with a full-screen field.
          disableFullscreenUI
          placeholderTextColor={palette.quiet}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={1.5}
          className="max-h-[72px] min-h-12 min-w-0 flex-1 rounded-3xl border border-line bg-card px-5 py-3 font-regular text-[16px] text-content outline-none focus:border-accent"
        />
        {showsDoneButton ? (
          <IconButton isFilled icon="check" label="Done" onPress={() => Keyboard.dismiss()} />
        ) : (
          <IconButton
            icon="delete-outline"
            tone="quiet"
            label="Delete this text"
            onPress={() => dispatch(deleteLayer(index))}
          />
        )}
      </View>
      <ErrorText message={getWarning(selected)} />
    </View>
  );
}
