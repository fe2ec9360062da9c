import { xor } from 'es-toolkit';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export type Selection = ReturnType<typeof useSelection>;

function openMeme(id: string): void {
  router.push({ pathname: '/meme/[id]', params: { id } });
}

/** A long press starts selecting; until then a tap opens the meme. */
export function useSelection() {
  const [memeIds, setMemeIds] = useState<string[]>([]);
  const isActive = memeIds.length > 0;
  const toggleMeme = useCallback((id: string) => setMemeIds((ids) => xor(ids, [id])), []);
  const clearSelection = useCallback(() => setMemeIds([]), []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, clearSelection]),
  );

  function getTileProps(id: string) {
    return {
      isSelected: isActive ? memeIds.includes(id) : undefined,
      onPress: isActive ? toggleMeme : openMeme,
      onLongPress: toggleMeme,
    };
  }

  return { memeIds, isActive, clearSelection, getTileProps };
}
