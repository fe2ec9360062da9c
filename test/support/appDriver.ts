import { expect, type Locator, type Page } from '@playwright/test';

import { findUserIdByAddress } from '../../backend/src/services/accounts/signIn';
import { renderCaptionCard } from '../../dev/node/captionCard';
import { createAddress, getBackendContext, readSignInCode } from './backend';

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function renderCardFiles(captions: string[]): Promise<FilePayload[]> {
  return Promise.all(
    captions.map(async (caption, index) => ({
      name: `card-${index}.png`,
      mimeType: 'image/png',
      buffer: await renderCaptionCard(caption),
    })),
  );
}

/** The steps that many browser tests share, performed as a user would. */
export class AppDriver {
  readonly memeTiles: Locator;
  readonly pendingTiles: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.memeTiles = this.getScreen().getByTestId('meme-tile').filter({ visible: true });
    this.pendingTiles = this.getScreen().getByTestId('pending-tile').filter({ visible: true });
    this.dialog = page.getByRole('dialog');
  }

  /** The screen in front; other tabs and screens stay mounted behind it. */
  getScreen(): Locator {
    return this.page.getByRole('main');
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async submitAddressAndCode(address: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(address);
    await this.getButton('Send me a code').click();
    const codeField = this.page.getByRole('textbox', { name: 'Code' });
    await codeField.waitFor();
    await codeField.fill(await readSignInCode(address));
    await codeField.press('Enter');
  }

  /** Returns the user id. */
  async signIn(address = createAddress()): Promise<string> {
    await this.page.goto('/');
    await this.submitAddressAndCode(address);
    await this.page.getByText('No memes yet').or(this.memeTiles).or(this.pendingTiles).first().waitFor();
    getBackendContext();
    return (await findUserIdByAddress(address)) ?? '';
  }

  async signInAsDevice(): Promise<void> {
    await this.page.goto('/');
    await this.getButton('Continue with this device').click();
    await expect(this.page.getByText('No memes yet')).toBeVisible();
  }

  async chooseFiles(button: Locator, files: FilePayload[] | string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  async addFiles(files: FilePayload[] | string[]): Promise<void> {
    await this.getButton('Add memes').click();
    await this.chooseFiles(this.getButton('Files'), files);
  }

  /** Adds caption cards to an empty Library and waits until they are tagged. */
  async addCards(captions: string[]): Promise<void> {
    await this.addFiles(await renderCardFiles(captions));
    await expect(this.memeTiles).toHaveCount(captions.length);
    await expect(this.page.getByText('tagging…')).toHaveCount(0);
  }

  async searchLibrary(query: string): Promise<void> {
    await this.page.getByRole('searchbox', { name: 'Search your memes' }).fill(query);
  }

  /** Fills and submits the one field of the open sheet. */
  async submitSheet(text: string): Promise<void> {
    await this.dialog.getByRole('textbox').fill(text);
    await this.dialog.getByRole('textbox').press('Enter');
  }

  async openDevDrawer(): Promise<void> {
    await this.getButton('Open dev drawer').click();
  }

  async closeDevDrawer(): Promise<void> {
    await this.getButton('Close dev drawer').click();
  }

  async setDevSwitch(title: string, label: string): Promise<void> {
    await this.openDevDrawer();
    const chip = this.page
      .getByRole('group', { name: title, exact: true })
      .getByRole('checkbox', { name: label, exact: true });
    await chip.click();
    await expect(chip).toBeChecked();
    await this.closeDevDrawer();
  }

  async openPracticeChat(): Promise<void> {
    await this.openDevDrawer();
    await this.getButton('Practice chat').click();
  }
}
