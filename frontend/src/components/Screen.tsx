import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_GAP = 16;

/** The height that the floating tab bar covers; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** The bottom padding that lets scrolling content clear the home bar and the tab bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + use(TabBarHeightContext) + CONTENT_GAP;
}

/** Keeps its children clear of the status bar, side cutouts and the on-screen keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        role="main"
        className="w-full max-w-6xl flex-1 self-center"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View className="w-full max-w-2xl grow gap-4 self-center px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
