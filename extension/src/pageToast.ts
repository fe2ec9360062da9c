import { noop } from 'es-toolkit';
import { browser } from 'wxt/browser';

import { describeSaveState, type UserMessage } from './messages';
import toastCss from './pageToast.css?inline';
import type { SaveState } from './storage';

const VISIBLE_MS: Record<SaveState['status'], number> = {
  uploading: 60_000,
  processing: 60_000,
  saved: 3000,
  duplicate: 8000,
  submitted: 8000,
  failed: 8000,
};

/** Runs in the page, so it can use nothing but its parameters. */
function renderToast(css: string, status: string, { message, detail }: UserMessage, visibleMs: number): void {
  const hostTagName = 'quipstash-toast';
  const createTextElement = (tagName: string, textContent: string | null) =>
    Object.assign(document.createElement(tagName), { textContent });

  const toast = document.createElement('div');
  toast.className = status;
  toast.role = 'alert';
  // A popover is drawn above the page's own dialogs and lightboxes.
  toast.popover = 'manual';
  toast.append(createTextElement('strong', message), createTextElement('small', detail));

  const host = document.createElement(hostTagName);
  host.attachShadow({ mode: 'open' }).append(createTextElement('style', css), toast);
  document.querySelector(hostTagName)?.remove();
  document.documentElement.append(host);
  toast.showPopover();
  setTimeout(() => host.remove(), visibleMs);
}

/** Shows nothing on a page that is closed or that extensions may not script; the popup still lists the save. */
export function showPageToast(tabId: number, state: SaveState): void {
  browser.scripting
    .executeScript({
      target: { tabId },
      injectImmediately: true,
      func: renderToast,
      args: [toastCss, state.status, describeSaveState(state), VISIBLE_MS[state.status]],
    })
    .catch(noop);
}
