import { MAX_LAYER_COUNT } from '@quipstash/core/models/draft';
import { normalizeWhitespace } from '@quipstash/core/models/fields';

import { ChipRow, ChoiceChip } from '@/components/ChoiceChip';
import { addLayer, selectLayer } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/store';

import type { CanvasLayer } from './useCanvasLayers';

const LABEL_STYLE = { maxWidth: 96 };

interface LayerChipsProps {
  canvasLayers: CanvasLayer[];
  selectedIndex: number;
  /** Called when the user picks or adds a layer that has no text yet. */
  onRequestText(): void;
}

export function LayerChips({ canvasLayers, selectedIndex, onRequestText }: LayerChipsProps) {
  const dispatch = useAppDispatch();

  function handleSelect({ index, isEmpty }: CanvasLayer): void {
    dispatch(selectLayer(index));
    if (isEmpty) onRequestText();
  }

  function handleAdd(): void {
    dispatch(addLayer());
    onRequestText();
  }

  return (
    <ChipRow>
      {canvasLayers.map((canvasLayer) => {
        const { layer, index, isEmpty, isOverflowing } = canvasLayer;
        const text = normalizeWhitespace(layer.text);
        return (
          <ChoiceChip
            key={index}
            label={isEmpty ? `Text ${index + 1}` : `${index + 1} ${text}`}
            accessibilityLabel={`Text ${index + 1}: ${isEmpty ? 'empty' : text}`}
            labelStyle={LABEL_STYLE}
            leadingIcon={isOverflowing ? 'error-outline' : undefined}
            isSelected={index === selectedIndex}
            onPress={() => handleSelect(canvasLayer)}
          />
        );
      })}
      {canvasLayers.length < MAX_LAYER_COUNT && (
        <ChoiceChip label="Text" accessibilityLabel="Add text" leadingIcon="add" onPress={handleAdd} />
      )}
    </ChipRow>
  );
}
