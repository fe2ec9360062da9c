import type { Clock } from '@quipstash/core/clock';

import type { MailSender, SmsSender } from './services/accounts/messageSenders';
import type { ReceiptVerifiers } from './services/billing/receiptVerifier';
import type { MediaStore } from './services/storage/mediaStore';
import type { UrlSigner } from './services/storage/urlSigner';
import type { TaskQueue } from './services/taskQueue';

/** The adapters that an entry point hands in. */
export interface BackendContext {
  clock: Clock;
  /** Keys the HMAC of sign-in and pairing codes. */
  signingSecret: string;
  /** The public base URL of the functions, without a trailing slash. */
  functionsUrl: string;
  urlSigner: UrlSigner;
  mediaStore: MediaStore;
  taskQueue: TaskQueue;
  mailSender: MailSender;
  /** Null disables sign-in by phone number. */
  smsSender: SmsSender | null;
  receiptVerifiers: ReceiptVerifiers;
  /** Origins that link import may fetch although their addresses are not public. */
  allowedPrivateOrigins: string[];
}
