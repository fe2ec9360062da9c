import { clampFrame, type Frame, type Size } from '@quipstash/core/captions/geometry';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@quipstash/core/models/draft';
import { clamp } from 'es-toolkit';

import { changeLayer, type LayerChange } from '@/store/editorSlice';

// Gestures and their equivalent buttons dispatch the same actions.

export function moveLayer(index: number, frame: Frame, canvas: Size) {
  const { x, y } = clampFrame(frame, canvas);
  return changeLayer({ index, fields: { x: x / canvas.width, y: y / canvas.height } });
}

export function resizeLayer(index: number, fontSize: number, undoGroup?: LayerChange['undoGroup']) {
  const size = clamp(Math.round(fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE);
  return changeLayer({ index, fields: { size, isSizeFixed: true }, undoGroup });
}
