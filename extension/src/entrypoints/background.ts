import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';

import { runSave, settleInterruptedSaves } from '../runSave';

function getSiteName(pageUrl: string | undefined, isPrivateWindow: boolean): string {
  if (isPrivateWindow) return 'Private window';
  return (pageUrl && new URL(pageUrl).hostname) || 'This computer';
}

export default defineBackground(() => {
  browser.runtime.onInstalled.addListener(() => {
    browser.contextMenus.create({ id: 'save', title: 'Save to Quipstash', contexts: ['image', 'video'] });
  });

  browser.contextMenus.onClicked.addListener((click, tab) => {
    const media = { ...click, tabId: tab?.id ?? browser.tabs.TAB_ID_NONE };
    void runSave(media, getSiteName(click.pageUrl, tab?.incognito ?? false));
  });

  const settlement = settleInterruptedSaves();
  // A listener makes the browser start the worker at launch, which settles what the last session left.
  browser.runtime.onStartup.addListener(() => settlement);
});
