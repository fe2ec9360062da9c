import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

/** Overlays a tile while its grid is selecting. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <>
      <LinearGradient
        colors={['rgba(0, 0, 0, 0.55)', 'transparent']}
        locations={[0, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className={`absolute inset-0 items-end rounded-2xl border-[3px] p-1 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <View
          className={`size-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-fill' : ''}`}
        >
          {isSelected && <Icon name="check" tone="white" size={16} />}
        </View>
      </View>
    </>
  );
}
