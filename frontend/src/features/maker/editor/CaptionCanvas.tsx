import type { Frame, Size } from '@quipstash/core/captions/geometry';
import { Canvas, DashPathEffect, Group, Line, Paint, Picture, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { PALETTES } from '@/constants/theme';

import { useCanvasGesture, type CanvasGestureOptions } from './useCanvasGesture';
import type { CanvasLayer } from './useCanvasLayers';

// The marks lie on the picture, so they do not follow the color scheme.
const SELECTED_COLOR = PALETTES.dark.accent;
const EMPTY_COLOR = PALETTES.dark.quiet;
const OVERFLOW_COLOR = PALETTES.light.danger;
const HINT_OPACITY = 0.5;
const LINE_WIDTH = 2;

interface DragState {
  frames: SharedValue<Frame[]>;
  draggedIndex: SharedValue<number>;
}

interface LayerDrawingProps extends DragState {
  canvasLayer: CanvasLayer;
  isSelected: boolean;
  lineWidth: number;
}

function LayerDrawing({ canvasLayer, isSelected, lineWidth, frames, draggedIndex }: LayerDrawingProps) {
  const { index, frame, picture, isEmpty, isOverflowing } = canvasLayer;
  const transform = useDerivedValue(() => {
    const { x, y } = frames.get()[index] ?? frame;
    return [{ translateX: x }, { translateY: y }];
  });
  const borderColor = useDerivedValue<string>(() => {
    const isActive = draggedIndex.get() === -1 ? isSelected : draggedIndex.get() === index;
    if (isOverflowing) return OVERFLOW_COLOR;
    if (isActive) return SELECTED_COLOR;
    return isEmpty ? EMPTY_COLOR : 'transparent';
  });
  return (
    <Group transform={transform}>
      <Group layer={isEmpty ? <Paint opacity={HINT_OPACITY} /> : undefined}>
        <Picture picture={picture} />
      </Group>
      <RoundedRect
        x={-frame.width / 2}
        y={-frame.height / 2}
        width={frame.width}
        height={frame.height}
        r={5 * lineWidth}
        style="stroke"
        strokeWidth={lineWidth}
        color={borderColor}
      >
        <DashPathEffect intervals={[3 * lineWidth, 2 * lineWidth]} />
      </RoundedRect>
    </Group>
  );
}

/** Shows each center line on which the dragged layer has snapped. */
function CenterGuides({
  canvas,
  lineWidth,
  frames,
  draggedIndex,
}: DragState & { canvas: Size; lineWidth: number }) {
  const x = canvas.width / 2;
  const y = canvas.height / 2;
  const verticalOpacity = useDerivedValue(() => Number(frames.get()[draggedIndex.get()]?.x === x));
  const horizontalOpacity = useDerivedValue(() => Number(frames.get()[draggedIndex.get()]?.y === y));
  const lineProps = { color: SELECTED_COLOR, strokeWidth: lineWidth };
  return (
    <>
      <Line p1={{ x, y: 0 }} p2={{ x, y: canvas.height }} opacity={verticalOpacity} {...lineProps} />
      <Line p1={{ x: 0, y }} p2={{ x: canvas.width, y }} opacity={horizontalOpacity} {...lineProps} />
    </>
  );
}

/** A transparent layer that fills its parent. Screen readers use the editor's buttons instead. */
export function CaptionCanvas(props: CanvasGestureOptions) {
  const { canvasLayers, selectedIndex, canvas, scale } = props;
  const { gesture, ...dragState } = useCanvasGesture(props);
  const lineWidth = LINE_WIDTH / scale;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Group transform={[{ scale }]}>
            {canvasLayers.map((canvasLayer) => (
              <LayerDrawing
                key={canvasLayer.index}
                canvasLayer={canvasLayer}
                isSelected={canvasLayer.index === selectedIndex}
                lineWidth={lineWidth}
                {...dragState}
              />
            ))}
            <CenterGuides canvas={canvas} lineWidth={lineWidth / 2} {...dragState} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
