import {
  clampFrame,
  findFrameIndex,
  snapFrame,
  type Frame,
  type Size,
} from '@quipstash/core/captions/geometry';
import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { closeUndoGroup } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/store';

import { moveLayer, resizeLayer } from './layerActions';
import type { CanvasLayer } from './useCanvasLayers';

// These distances are in screen points.
const TOUCH_SLOP = 22;
const SNAP_DISTANCE = 7;
const MIN_DRAG_DISTANCE = 6;

export interface CanvasGestureOptions {
  canvasLayers: CanvasLayer[];
  selectedIndex: number;
  canvas: Size;
  /** Screen points per canvas point. */
  scale: number;
  /** `index` is -1 for a tap that hits no layer. */
  onTap(index: number): void;
}

/** A drag changes only the returned shared values, on the UI thread; the store is updated on release. */
export function useCanvasGesture({
  canvasLayers,
  selectedIndex,
  canvas,
  scale,
  onTap,
}: CanvasGestureOptions) {
  const dispatch = useAppDispatch();
  const frames = useSharedValue(canvasLayers.map(({ frame }) => frame));
  const draggedIndex = useSharedValue(-1);
  /** The touched layer, and the offset from the finger to its center. */
  const grab = useSharedValue({ index: -1, offsetX: 0, offsetY: 0 });
  const pinchStartSize = useSharedValue(0);
  const selectedFontSize = canvasLayers[selectedIndex]?.fontSize ?? 0;

  useLayoutEffect(() => frames.set(canvasLayers.map(({ frame }) => frame)), [frames, canvasLayers]);

  const commitMove = (index: number, frame: Frame) => void dispatch(moveLayer(index, frame, canvas));
  const commitSize = (fontSize: number) => void dispatch(resizeLayer(selectedIndex, fontSize, 'resizing'));
  const finishResizing = () => void dispatch(closeUndoGroup());

  const pan = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      const point = { x: event.x / scale, y: event.y / scale };
      const index = findFrameIndex(frames.get(), point, TOUCH_SLOP / scale);
      const center = frames.get()[index] ?? point;
      grab.set({ index, offsetX: center.x - point.x, offsetY: center.y - point.y });
    })
    .onStart(() => draggedIndex.set(grab.get().index))
    .onUpdate((event) => {
      const { index, offsetX, offsetY } = grab.get();
      const frame = frames.get()[index];
      if (!frame) return;
      const target = { ...frame, x: event.x / scale + offsetX, y: event.y / scale + offsetY };
      const moved = clampFrame(snapFrame(target, canvas, SNAP_DISTANCE / scale), canvas);
      frames.set(frames.get().map((other, otherIndex) => (otherIndex === index ? moved : other)));
    })
    .onEnd(() => {
      const { index } = grab.get();
      const frame = frames.get()[index];
      draggedIndex.set(-1);
      if (frame) scheduleOnRN(commitMove, index, frame);
    });

  // Text wraps anew at each size, so a pinch updates the store as it goes.
  const pinch = Gesture.Pinch()
    .onStart(() => pinchStartSize.set(selectedFontSize))
    .onUpdate((event) => scheduleOnRN(commitSize, pinchStartSize.get() * event.scale))
    .onEnd(() => scheduleOnRN(finishResizing));

  const tap = Gesture.Tap().onStart((event) => {
    const point = { x: event.x / scale, y: event.y / scale };
    scheduleOnRN(onTap, findFrameIndex(frames.get(), point, TOUCH_SLOP / scale));
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), frames, draggedIndex };
}
