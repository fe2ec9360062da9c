// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { MEGABYTE } from '../limits';
import type { InputContext, KeyboardHost } from './keyboardHost';
import { MESSAGES, type Message } from './messages';
import type { PackMeme } from './pack';

/** Copying a larger file could exceed the memory limit of an iOS keyboard. */
export const MAX_DELIVERY_BYTES = 20 * MEGABYTE;

export interface Delivery {
  isDelivered: boolean;
  /** Null when the share sheet has opened. */
  message: Message | null;
}

function isMimeAccepted(mime: string, acceptedMimes: string[]): boolean {
  const patterns = [mime, `${mime.split('/')[0]}/*`, '*/*'];
  return acceptedMimes.some((acceptedMime) => patterns.includes(acceptedMime));
}

/** Tries rich content, then the share sheet for a video, then the clipboard. Every route gets the same file. */
export function deliverMeme(host: KeyboardHost, context: InputContext, meme: PackMeme): Delivery {
  if (isMimeAccepted(meme.mime, context.acceptedMimes) && host.insertMedia(meme)) {
    return { isDelivered: true, message: MESSAGES.inserted };
  }
  // Android chats do not paste videos.
  if (meme.mime.startsWith('video/') && context.canShare && host.shareMedia(meme)) {
    return { isDelivered: true, message: null };
  }
  if (host.copyMedia(meme)) return { isDelivered: true, message: MESSAGES.copied };
  return { isDelivered: false, message: context.hasFullAccess ? MESSAGES.copyFailed : MESSAGES.copyBlocked };
}
