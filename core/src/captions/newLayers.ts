import { clamp, maxBy } from 'es-toolkit';

import { MAX_LAYER_COUNT, type Layer } from '../models/draft';
import type { TemplateBox } from '../models/template';

type LayerStyle = Pick<Layer, 'font' | 'fill' | 'stroke' | 'size'>;

const CLASSIC_STYLE: LayerStyle = { font: 'anton', fill: '#FFFFFF', stroke: '#000000', size: 40 };
const LIGHT_PANEL_STYLE: LayerStyle = { font: 'clean', fill: '#000000', stroke: null, size: 26 };

const TOP_AND_BOTTOM_BOXES: TemplateBox[] = [
  { x: 0.03, y: 0.01, w: 0.94, h: 0.26, isOnLightPanel: false },
  { x: 0.03, y: 0.73, w: 0.94, h: 0.26, isOnLightPanel: false },
];

/** The vertical positions at which an added layer may appear, in order of preference. */
const ADDED_LAYER_POSITIONS = [0.5, 0.12, 0.88, 0.31, 0.69] as const;

/** An empty layer for each box, or a top and a bottom layer for a picture without boxes. */
export function createInitialLayers(boxes: TemplateBox[]): Layer[] {
  return (boxes.length > 0 ? boxes : TOP_AND_BOTTOM_BOXES).slice(0, MAX_LAYER_COUNT).map((box) => ({
    text: '',
    ...(box.isOnLightPanel ? LIGHT_PANEL_STYLE : CLASSIC_STYLE),
    isSizeFixed: false,
    x: clamp(box.x + box.w / 2, 0, 1),
    y: clamp(box.y + box.h / 2, 0, 1),
    w: clamp(box.w, 0, 1),
    h: clamp(box.h, 0, 1),
  }));
}

/** An empty layer at the position that is farthest from `existingLayers`. */
export function createAddedLayer(existingLayers: Layer[]): Layer {
  const y = maxBy(ADDED_LAYER_POSITIONS, (position) =>
    Math.min(1, ...existingLayers.map((layer) => Math.abs(layer.y - position))),
  );
  return { text: '', ...CLASSIC_STYLE, isSizeFixed: false, x: 0.5, y, w: 0.8, h: 0.18 };
}
