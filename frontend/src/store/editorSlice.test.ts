import { createInitialLayers } from '@quipstash/core/captions/newLayers';
import { expect, test } from 'vitest';

import {
  addLayer,
  changeLayer,
  deleteLayer,
  editorSlice,
  openDraft,
  redoChange,
  selectLayer,
  undoChange,
} from './editorSlice';

function applyActions(...actions) {
  const opening = openDraft({ draftId: 'draft', layers: createInitialLayers([]) });
  return [opening, ...actions].reduce(editorSlice.reducer, undefined);
}

const typeText = (index, text) => changeLayer({ index, fields: { text }, undoGroup: 'typing' });
const getTexts = (state) => state.present.layers.map((layer) => layer.text);

test('consecutive keystrokes are undone together', () => {
  expect(getTexts(applyActions(typeText(0, 'N'), typeText(0, 'No'), undoChange()))).toEqual(['', '']);
});

test('typing in another layer is a separate undo step', () => {
  const state = applyActions(typeText(0, 'No'), selectLayer(1), typeText(1, 'Yes'), undoChange());

  expect(getTexts(state)).toEqual(['No', '']);
});

test('undo restores and selects a deleted layer', () => {
  const state = applyActions(typeText(1, 'Yes'), deleteLayer(1), undoChange());

  expect(state.present).toMatchObject({ layers: [{ text: '' }, { text: 'Yes' }], selectedIndex: 1 });
});

test('redo repeats an undone change', () => {
  expect(getTexts(applyActions(typeText(0, 'No'), undoChange(), redoChange()))).toEqual(['No', '']);
});

test('a new change discards the redo history', () => {
  expect(applyActions(typeText(0, 'No'), undoChange(), typeText(0, 'Yes')).future).toEqual([]);
});

test('a change without effect adds no undo step', () => {
  expect(applyActions(changeLayer({ index: 0, fields: { font: 'anton' } })).past).toEqual([]);
});

test('a seventh layer is not added', () => {
  expect(applyActions(...Array(5).fill(addLayer())).present.layers).toHaveLength(6);
});
