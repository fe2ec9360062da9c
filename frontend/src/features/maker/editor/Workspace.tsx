import { getCanvasSize } from '@quipstash/core/captions/geometry';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/ScreenHeader';
import type { BasePicture } from '@/services/maker/basePicture';
import type { EditorSession } from '@/services/maker/openEditorSession';
import { redoChange, selectLayer, undoChange } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

import type { FontSet } from '../rendering/renderCaption';
import { CaptionField } from './CaptionField';
import { ExportButtons } from './ExportButtons';
import { LayerChips } from './LayerChips';
import { MoveButtons, SizeSlider } from './PlacementControls';
import { Preview } from './Preview';
import { ColorPicker, FontPicker } from './StylePickers';
import { useAutosave } from './useAutosave';
import { useCanvasLayers } from './useCanvasLayers';

const PREVIEW_MARGIN = 16;
const MIN_SIDE_BY_SIDE_WIDTH = 560;
/** Below these heights, which only an open keyboard causes, the preview and the text field take all the space. */
const MIN_FULL_HEIGHT = { stacked: 480, sideBySide: 220 };
/** The style controls scroll, and keep at least this share of the height from the preview. */
const CONTROLS_HEIGHT_FRACTION = 0.25;

function EditorHeader() {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(({ editor }) => editor.past.length > 0);
  const canRedo = useAppSelector(({ editor }) => editor.future.length > 0);
  return (
    <StackHeader title="Maker">
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={() => dispatch(undoChange())} />
      <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={() => dispatch(redoChange())} />
    </StackHeader>
  );
}

interface WorkspaceProps {
  session: EditorSession;
  base: BasePicture;
  fontSet: FontSet;
  onShareQueued(memeId: string): void;
}

export function Workspace({ session, base, fontSet, onShareQueued }: WorkspaceProps) {
  const dispatch = useAppDispatch();
  const selectedIndex = useAppSelector(({ editor }) => editor.present.selectedIndex);
  const canvasLayers = useCanvasLayers(base, fontSet);
  const selected = canvasLayers[selectedIndex];
  const fieldRef = useRef<TextInput>(null);
  useAutosave(session);

  const window = useWindowDimensions();
  const [space, setSpace] = useState({ width: window.width, height: window.height });
  const isSideBySide = window.width > window.height && window.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const isCompact = space.height < MIN_FULL_HEIGHT[isSideBySide ? 'sideBySide' : 'stacked'];
  const fullPreviewHeight = ((space.width - 2 * PREVIEW_MARGIN) * base.height) / base.width;

  function handleCanvasTap(index: number): void {
    const tapped = canvasLayers[index];
    if (!tapped) return Keyboard.dismiss();
    dispatch(selectLayer(index));
    if (tapped.isEmpty || tapped === selected) fieldRef.current?.focus();
  }

  return (
    <>
      <EditorHeader />
      <View
        className="flex-1 gap-1"
        style={{ flexDirection: isSideBySide ? 'row' : 'column' }}
        onLayout={(event) => setSpace(event.nativeEvent.layout)}
      >
        <View
          style={
            isSideBySide
              ? { flex: 1, marginLeft: PREVIEW_MARGIN, marginBottom: 2 * PREVIEW_MARGIN }
              : { flexBasis: fullPreviewHeight, flexShrink: 1, marginHorizontal: PREVIEW_MARGIN }
          }
        >
          <Preview
            base={base}
            canvasLayers={canvasLayers}
            selectedIndex={selectedIndex}
            onTap={handleCanvasTap}
          />
        </View>
        <View style={isSideBySide ? { flex: 1 } : { flexGrow: 1 }}>
          <LayerChips
            canvasLayers={canvasLayers}
            selectedIndex={selectedIndex}
            onRequestText={() => fieldRef.current?.focus()}
          />
          {selected && <CaptionField ref={fieldRef} selected={selected} showsDoneButton={isCompact} />}
          <View
            className="grow"
            style={{ minHeight: isCompact || isSideBySide ? 0 : space.height * CONTROLS_HEIGHT_FRACTION }}
          >
            {selected && !isCompact && (
              <ScrollView keyboardShouldPersistTaps="handled" className="absolute inset-0">
                <FontPicker selected={selected} />
                <ColorPicker selected={selected} />
                <SizeSlider selected={selected} />
                <MoveButtons selected={selected} canvas={getCanvasSize(base)} />
              </ScrollView>
            )}
          </View>
          <View style={{ display: isCompact ? 'none' : 'flex' }}>
            <ExportButtons
              session={session}
              base={base}
              canvasLayers={canvasLayers}
              onShareQueued={onShareQueued}
            />
          </View>
        </View>
      </View>
    </>
  );
}
