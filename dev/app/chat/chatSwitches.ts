import type { InputContext } from '@quipstash/core/keyboard/keyboardHost';
import { PACK_VERSION } from '@quipstash/core/keyboard/pack';

import { createDevSwitch } from '../devSwitch';

export const CHAT_LABELS = { images: 'Takes images', text: 'Text only', password: 'Password' };
export const PHONE_LABELS = { android: 'Android', ios: 'iPhone', iosRestricted: 'iPhone, no Full Access' };
export const PACK_LABELS = {
  published: 'As published',
  missing: 'Missing',
  damaged: 'Damaged',
  newer: 'Newer',
};

type ChatKind = keyof typeof CHAT_LABELS;
type PhoneKind = keyof typeof PHONE_LABELS;

export const chatSwitch = createDevSwitch<ChatKind>('chat', 'images');
export const phoneSwitch = createDevSwitch<PhoneKind>('keyboardPhone', 'android');
export const packSwitch = createDevSwitch<keyof typeof PACK_LABELS>('keyboardPack', 'published');

export function buildInputContext(chat: ChatKind, phone: PhoneKind): InputContext {
  const takesRichContent = phone === 'android' && chat === 'images';
  return {
    acceptedMimes: takesRichContent ? ['image/jpeg', 'image/png', 'image/gif'] : [],
    isSensitive: chat === 'password',
    isIncognito: false,
    hasFullAccess: phone !== 'iosRestricted',
    canShare: phone === 'android',
  };
}

/** Alters the index as the drawer's switch asks, without changing the file. */
export function applyPackSwitch(indexText: string | null): string | null {
  const textsByCondition = {
    published: indexText,
    missing: null,
    damaged: indexText?.slice(0, -1) ?? '',
    newer: JSON.stringify({ version: PACK_VERSION + 1 }),
  };
  return textsByCondition[packSwitch.getValue()];
}
