import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded lazily, because the phone's adapters fail at import in a browser and Skia needs CanvasKit first.
const DevRoot = lazy(async () => {
  const { createPlatform } =
    Platform.OS === 'web'
      ? await import('./app/browser/browserPlatform')
      : await import('./app/phonePlatform');
  const platform = await createPlatform();
  const { createDevRoot } = await import('./app/createDevRoot');
  return { default: createDevRoot(platform) };
});

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
