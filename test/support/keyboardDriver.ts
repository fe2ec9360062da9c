import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Operates the practice chat's keyboard as a user would. */
export class KeyboardDriver {
  readonly root: Locator;
  readonly memes: Locator;
  readonly banner: Locator;
  readonly sentMemes: Locator;
  readonly messageField: Locator;

  constructor(private readonly app: AppDriver) {
    this.root = app.page.getByRole('group', { name: 'Quipstash keyboard' });
    this.memes = this.root.getByTestId('keyboard-meme');
    this.banner = this.root.getByRole('status');
    this.sentMemes = app.page.getByRole('figure', { name: /^Sent: / });
    this.messageField = app.page.getByLabel('Message', { exact: true });
  }

  getButton(name: string): Locator {
    return this.app.getButton(name, this.root);
  }

  async pressKeys(...names: string[]): Promise<void> {
    for (const name of names) await this.getButton(name === ' ' ? 'Space' : name).click();
  }

  /** `query` may contain only lowercase letters and spaces. */
  async searchMemes(query: string): Promise<void> {
    await this.pressKeys('Search memes', ...query);
  }

  /** Selects one of the keyboard's chips, or the kind of chat. */
  async selectChip(name: string): Promise<void> {
    await this.app.dialog.getByRole('checkbox', { name, exact: true }).click();
  }

  /** Opens the practice chat and waits until the keyboard shows `memeCount` thumbnails. */
  async openWithMemes(memeCount: number): Promise<void> {
    await this.app.openPracticeChat();
    await expect(this.memes.locator('img')).toHaveCount(memeCount);
  }
}
