import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { hideToast } from '@/store/toastSlice';

const VISIBLE_MS = 4000;

/** At the top, where neither the tab bar nor the on-screen keyboard covers it. */
export function Toast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(hideToast()), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: insets.top + 8 }}>
      <View role="status" className="rounded-3xl bg-content px-5 py-3">
        <AppText variant="smallStrong" tone="page">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}
