import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * Sends a layout event to the cell's current handler. An event can arrive after the cell was recycled, and
 * FlashList's earlier handler throws when the list has shrunk below its index.
 */
export function GridCell({ ref, style, onLayout, children }: ComponentPropsWithRef<typeof View>) {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandlerRef.current?.(event)}>
      {children}
    </View>
  );
}
