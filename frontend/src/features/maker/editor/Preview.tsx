import { getCanvasSize } from '@quipstash/core/captions/geometry';
import { useState } from 'react';
import { View } from 'react-native';

import type { BasePicture } from '@/services/maker/basePicture';

import { BaseMedia } from './BaseMedia';
import { CaptionCanvas } from './CaptionCanvas';
import type { CanvasGestureOptions } from './useCanvasGesture';

interface PreviewProps extends Omit<CanvasGestureOptions, 'canvas' | 'scale'> {
  base: BasePicture;
}

/** The picture with its captions, as large as the available space allows. */
export function Preview({ base, ...canvasProps }: PreviewProps) {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const canvas = getCanvasSize(base);
  const scale = Math.min(space.width / canvas.width, space.height / canvas.height);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={(event) => setSpace(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View
          accessible
          role="img"
          aria-label={`Preview of ${base.label}`}
          className="absolute overflow-hidden rounded-2xl bg-raised"
          style={{ width: canvas.width * scale, height: canvas.height * scale }}
        >
          <BaseMedia base={base} />
          <CaptionCanvas canvas={canvas} scale={scale} {...canvasProps} />
        </View>
      )}
    </View>
  );
}
