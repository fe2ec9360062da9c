import { FONT_IDS, type Layer } from '@quipstash/core/models/draft';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { ChipRow, ChoiceChip } from '@/components/ChoiceChip';
import { Icon } from '@/components/Icon';
import { changeLayer } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/store';

import { CAPTION_FONTS } from '../rendering/captionFonts';
import type { CanvasLayer } from './useCanvasLayers';

const CAPTION_COLORS = {
  White: '#FFFFFF',
  Black: '#000000',
  Red: '#EF4444',
  Yellow: '#FACC15',
  Green: '#22C55E',
  Blue: '#3B82F6',
  Orange: '#F97316',
  Pink: '#EC4899',
  Purple: '#A855F7',
  Cyan: '#22D3EE',
};
const PALE_COLORS = [CAPTION_COLORS.White, CAPTION_COLORS.Yellow, CAPTION_COLORS.Cyan];

export function FontPicker({ selected: { layer, index } }: { selected: CanvasLayer }) {
  const dispatch = useAppDispatch();
  return (
    <ChipRow>
      {FONT_IDS.map((font) => {
        const { label, families, isUppercase } = CAPTION_FONTS[font];
        return (
          <ChoiceChip
            key={font}
            label={isUppercase ? label.toUpperCase() : label}
            accessibilityLabel={`${label} font`}
            labelStyle={{ fontFamily: families[0], lineHeight: 26 }}
            isSelected={font === layer.font}
            onPress={() => dispatch(changeLayer({ index, fields: { font } }))}
          />
        );
      })}
    </ChipRow>
  );
}

interface SwatchProps {
  label: string;
  color: string | null;
  isSelected: boolean;
  onPress(): void;
}

function Swatch({ label, color, isSelected, onPress }: SwatchProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="size-11 items-center justify-center active:opacity-60"
    >
      <View className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-page'}`}>
        <View
          className="size-[30px] items-center justify-center rounded-full border border-neutral-500/50"
          style={{ backgroundColor: color ?? 'transparent' }}
        >
          {color === null && <Icon name="block" tone="quiet" size={20} />}
        </View>
      </View>
    </Pressable>
  );
}

/** The layer's outline, unless it would make text in `newFill` unreadable. */
function getReadableStroke({ fill, stroke }: Layer, newFill: string): string | null {
  if (stroke === null) return PALE_COLORS.includes(newFill) ? CAPTION_COLORS.Black : null;
  return stroke === newFill ? fill : stroke;
}

export function ColorPicker({ selected: { layer, index } }: { selected: CanvasLayer }) {
  const dispatch = useAppDispatch();
  const [target, setTarget] = useState<'fill' | 'stroke'>('fill');
  const changeFields = (fields: Partial<Layer>) => dispatch(changeLayer({ index, fields }));

  function changeColor(color: string): void {
    changeFields(
      target === 'fill' ? { fill: color, stroke: getReadableStroke(layer, color) } : { stroke: color },
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="items-center gap-2 px-4"
    >
      <ChoiceChip label="Fill" isSelected={target === 'fill'} onPress={() => setTarget('fill')} />
      <ChoiceChip label="Outline" isSelected={target === 'stroke'} onPress={() => setTarget('stroke')} />
      <View
        role="radiogroup"
        aria-label={target === 'fill' ? 'Fill colour' : 'Outline colour'}
        className="flex-row"
      >
        {target === 'stroke' && (
          <Swatch
            label="No outline"
            color={null}
            isSelected={layer.stroke === null}
            onPress={() => changeFields({ stroke: null })}
          />
        )}
        {Object.entries(CAPTION_COLORS).map(([label, color]) => (
          <Swatch
            key={color}
            label={label}
            color={color}
            isSelected={layer[target] === color}
            onPress={() => changeColor(color)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
