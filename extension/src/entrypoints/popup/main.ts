import { noop } from 'es-toolkit';
import { browser } from 'wxt/browser';

import { describeError, describeSaveState } from '../../messages';
import { checkPairing, pairBrowser, unpairBrowser } from '../../pairing';
import { recentSavesItem, tokenItem, type SaveRecord } from '../../storage';

const ALL_SITES = { origins: browser.runtime.getManifest().optional_host_permissions };
const timeFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

function getElement<T extends HTMLElement>(selector: string, root: ParentNode = document): T {
  const element = root.querySelector<T>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}

const codeInput = getElement<HTMLInputElement>('#code');
const unpairButton = getElement<HTMLButtonElement>('#unpair');

function createSaveItem({ state, siteName, createdAt }: SaveRecord): DocumentFragment {
  const item = document.importNode(getElement<HTMLTemplateElement>('#save-template').content, true);
  const { message, detail } = describeSaveState(state);
  getElement('li', item).className = state.status;
  getElement('strong', item).textContent = message;
  getElement('.detail', item).textContent = detail;
  getElement('.source', item).textContent = `${siteName} · ${timeFormat.format(createdAt)}`;
  return item;
}

async function renderPopup(): Promise<void> {
  const [token, saves, hasSiteAccess] = await Promise.all([
    tokenItem.getValue(),
    recentSavesItem.getValue(),
    browser.permissions.contains(ALL_SITES),
  ]);
  const isPaired = token !== null;
  unpairButton.hidden = !isPaired;
  getElement('#pairing').hidden = isPaired;
  getElement('#paired').hidden = !isPaired;
  getElement('#no-saves').hidden = saves.length > 0;
  getElement('#saves').replaceChildren(...saves.map(createSaveItem));
  getElement('#site-access').hidden = hasSiteAccess;
  if (isPaired) codeInput.value = '';
  else codeInput.focus();
}

/** Disables `button` while `action` runs, and shows its error in `errorElement`. */
async function runAction(
  button: HTMLButtonElement,
  errorElement: HTMLElement,
  action: () => Promise<void>,
): Promise<void> {
  button.disabled = true;
  for (const alert of document.querySelectorAll('[role=alert]')) alert.textContent = '';
  try {
    await action();
  } catch (error) {
    const { message, detail } = describeError(error);
    errorElement.textContent = detail ? `${message}. ${detail}` : message;
  } finally {
    button.disabled = false;
  }
}

getElement('#pairing').addEventListener('submit', (event) => {
  event.preventDefault();
  void runAction(getElement('#pair'), getElement('#pairing-error'), () => pairBrowser(codeInput.value));
});
unpairButton.addEventListener(
  'click',
  () => void runAction(unpairButton, getElement('#unpairing-error'), unpairBrowser),
);
getElement('#allow-sites').addEventListener(
  'click',
  () => void browser.permissions.request(ALL_SITES).then(renderPopup),
);
tokenItem.watch(renderPopup);
recentSavesItem.watch(renderPopup);

void renderPopup();
void browser.action.setBadgeText({ text: '' });
// A revoked token is removed, which shows the pairing form. Any other failure leaves the pairing as it is.
checkPairing().catch(noop);
