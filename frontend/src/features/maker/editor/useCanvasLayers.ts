import { hasText } from '@quipstash/core/captions/captionText';
import { clampFrame, getCanvasSize, type Size } from '@quipstash/core/captions/geometry';
import { getBoxFrame } from '@quipstash/core/captions/layOutCaption';
import type { Layer } from '@quipstash/core/models/draft';
import { useMemo } from 'react';

import { useAppSelector } from '@/store/store';

import { renderCaption, type FontSet, type RenderedCaption } from '../rendering/renderCaption';

/** A layer as the editor shows it. An empty one has a hint as its picture and its whole box as its frame. */
export interface CanvasLayer extends RenderedCaption {
  layer: Layer;
  index: number;
  isEmpty: boolean;
}

function renderLayer(layer: Layer, index: number, canvas: Size, fontSet: FontSet): CanvasLayer {
  if (hasText(layer)) return { ...renderCaption(layer, canvas, fontSet), layer, index, isEmpty: false };
  const hint = renderCaption({ ...layer, text: `Text ${index + 1}` }, canvas, fontSet);
  const frame = clampFrame(getBoxFrame(layer, canvas), canvas);
  return { ...hint, frame, isOverflowing: false, layer, index, isEmpty: true };
}

/** Layers are immutable, so a keystroke renders only the layer that it changed. */
function createCachingRenderer(canvas: Size, fontSet: FontSet) {
  const cache = new WeakMap<Layer, CanvasLayer>();
  return (layer: Layer, index: number): CanvasLayer => {
    const cached = cache.get(layer);
    const rendered = cached?.index === index ? cached : renderLayer(layer, index, canvas, fontSet);
    cache.set(layer, rendered);
    return rendered;
  };
}

export function useCanvasLayers({ width, height }: Size, fontSet: FontSet): CanvasLayer[] {
  const layers = useAppSelector((state) => state.editor.present.layers);
  const renderCachedLayer = useMemo(
    () => createCachingRenderer(getCanvasSize({ width, height }), fontSet),
    [width, height, fontSet],
  );
  return useMemo(() => layers.map(renderCachedLayer), [layers, renderCachedLayer]);
}
