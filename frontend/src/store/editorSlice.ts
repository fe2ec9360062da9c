import { createAddedLayer } from '@quipstash/core/captions/newLayers';
import { MAX_LAYER_COUNT, type Layer } from '@quipstash/core/models/draft';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

const MAX_UNDO_STEP_COUNT = 100;

interface Snapshot {
  layers: Layer[];
  /** Out of range when there are no layers. */
  selectedIndex: number;
}

interface EditorState {
  draftId: string | null;
  past: Snapshot[];
  present: Snapshot;
  future: Snapshot[];
  /** The `undoGroup` of the latest change, while further changes may still join it. */
  openUndoGroup: string | null;
}

export interface LayerChange {
  index: number;
  fields: Partial<Layer>;
  /** Consecutive changes of one group, such as keystrokes, are undone together. */
  undoGroup?: 'typing' | 'resizing';
}

const initialState: EditorState = {
  draftId: null,
  past: [],
  present: { layers: [], selectedIndex: 0 },
  future: [],
  openUndoGroup: null,
};

function pushSnapshot(state: EditorState, present: Snapshot, undoGroup: string | null = null): void {
  if (undoGroup === null || undoGroup !== state.openUndoGroup)
    state.past = [...state.past, state.present].slice(-MAX_UNDO_STEP_COUNT);
  state.present = present;
  state.future = [];
  state.openUndoGroup = undoGroup;
}

function restoreSnapshot(state: EditorState, source: Snapshot[], destination: Snapshot[]): void {
  const snapshot = source.pop();
  if (!snapshot) return;
  destination.push(state.present);
  state.present = snapshot;
  state.openUndoGroup = null;
}

/** The layers of the open draft, with their undo history. */
export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openDraft: (_, { payload }: PayloadAction<{ draftId: string; layers: Layer[] }>) => ({
      ...initialState,
      draftId: payload.draftId,
      present: { layers: payload.layers, selectedIndex: 0 },
    }),
    closeDraft: (state, { payload: draftId }: PayloadAction<string>) =>
      state.draftId === draftId ? initialState : state,
    selectLayer(state, { payload: index }: PayloadAction<number>) {
      state.present.selectedIndex = index;
      state.openUndoGroup = null;
    },
    /** Also selects the layer. */
    changeLayer(state, { payload: { index, fields, undoGroup } }: PayloadAction<LayerChange>) {
      const layer = state.present.layers[index];
      if (!layer) return;
      state.present.selectedIndex = index;
      const changedLayer = { ...layer, ...fields };
      if (isEqual(changedLayer, { ...layer })) return;
      const layers = state.present.layers.map((other) => (other === layer ? changedLayer : other));
      pushSnapshot(state, { layers, selectedIndex: index }, undoGroup);
    },
    closeUndoGroup(state) {
      state.openUndoGroup = null;
    },
    addLayer(state) {
      const { layers } = state.present;
      if (layers.length >= MAX_LAYER_COUNT) return;
      pushSnapshot(state, { layers: [...layers, createAddedLayer(layers)], selectedIndex: layers.length });
    },
    deleteLayer(state, { payload: deletedIndex }: PayloadAction<number>) {
      const layers = state.present.layers.filter((_, index) => index !== deletedIndex);
      pushSnapshot(state, { layers, selectedIndex: Math.min(deletedIndex, layers.length - 1) });
    },
    undoChange: (state) => restoreSnapshot(state, state.past, state.future),
    redoChange: (state) => restoreSnapshot(state, state.future, state.past),
  },
});

export const {
  openDraft,
  closeDraft,
  selectLayer,
  changeLayer,
  closeUndoGroup,
  addLayer,
  deleteLayer,
  undoChange,
  redoChange,
} = editorSlice.actions;
