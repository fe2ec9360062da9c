import type { Point, Size } from '@quipstash/core/captions/geometry';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@quipstash/core/models/draft';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { closeUndoGroup } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/store';
import { usePalette } from '@/utils/usePalette';

import { moveLayer, resizeLayer } from './layerActions';
import type { CanvasLayer } from './useCanvasLayers';

const FONT_SIZE_STEP = 2;
const MOVE_STEP = 12;

function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between pl-4 pr-2">
      <AppText variant="small" tone="quiet" maxFontSizeMultiplier={1.4} className="min-w-16">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function SizeSlider({ selected: { index, fontSize } }: { selected: CanvasLayer }) {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  // A `value` that changes during a slide arrives late and pulls the thumb back, so it is held until release.
  const [slideStartSize, setSlideStartSize] = useState<number | null>(null);
  const changeSizeBy = (step: number) => dispatch(resizeLayer(index, fontSize + step));

  function finishSliding(): void {
    setSlideStartSize(null);
    dispatch(closeUndoGroup());
  }

  return (
    <ControlRow label={`Size ${fontSize}`}>
      <IconButton
        icon="remove"
        tone="quiet"
        label="Smaller"
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => changeSizeBy(-FONT_SIZE_STEP)}
      />
      <Slider
        accessibilityLabel="Size"
        aria-valuenow={fontSize}
        minimumValue={MIN_FONT_SIZE}
        maximumValue={MAX_FONT_SIZE}
        step={1}
        tapToSeek
        value={slideStartSize ?? fontSize}
        onSlidingStart={() => setSlideStartSize(fontSize)}
        onValueChange={(size) => dispatch(resizeLayer(index, size, 'resizing'))}
        onSlidingComplete={finishSliding}
        minimumTrackTintColor={palette.fill}
        maximumTrackTintColor={palette.line}
        thumbTintColor={palette.accent}
        style={{ flex: 1, height: 44 }}
      />
      <IconButton
        icon="add"
        tone="quiet"
        label="Larger"
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => changeSizeBy(FONT_SIZE_STEP)}
      />
    </ControlRow>
  );
}

export function MoveButtons({ selected: { index, frame }, canvas }: { selected: CanvasLayer; canvas: Size }) {
  const dispatch = useAppDispatch();
  const moveTo = (position: Partial<Point>) => dispatch(moveLayer(index, { ...frame, ...position }, canvas));
  const moves = [
    { label: 'Move left', icon: 'west', position: { x: frame.x - MOVE_STEP } },
    { label: 'Move right', icon: 'east', position: { x: frame.x + MOVE_STEP } },
    { label: 'Move up', icon: 'north', position: { y: frame.y - MOVE_STEP } },
    { label: 'Move down', icon: 'south', position: { y: frame.y + MOVE_STEP } },
    { label: 'Centre horizontally', icon: 'align-horizontal-center', position: { x: canvas.width / 2 } },
    { label: 'Centre vertically', icon: 'align-vertical-center', position: { y: canvas.height / 2 } },
  ] as const;
  return (
    <ControlRow label="Move">
      {moves.map(({ label, icon, position }) => (
        <IconButton key={label} icon={icon} tone="quiet" label={label} onPress={() => moveTo(position)} />
      ))}
    </ControlRow>
  );
}
