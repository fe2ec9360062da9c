import type { GalleryAccess } from '@/services/platform/mediaPicker';

import { createDevSwitch } from './devSwitch';

export const networkSwitch = createDevSwitch<'wifi' | 'cellular' | 'offline'>('network', 'wifi');
export const galleryAccessSwitch = createDevSwitch<GalleryAccess>('galleryAccess', 'granted');
/** Mirrors the dev backend's clock offset. */
export const clockOffsetSwitch = createDevSwitch('clockOffset', 0);
