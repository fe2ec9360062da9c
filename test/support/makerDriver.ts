import { buffer } from 'node:stream/consumers';

import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '@quipstash/core/captions/geometry';

import type { AppDriver, FilePayload } from './appDriver';

/** The steps of making a meme, performed as a user would. */
export class MakerDriver {
  readonly preview: Locator;
  readonly field: Locator;
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
    this.preview = this.page.getByRole('img', { name: /^Preview of/ });
    this.field = this.page.getByRole('textbox', { name: /^Text \d$/ });
  }

  async openTemplate(name: string): Promise<void> {
    await this.app.openTab('Maker');
    await this.app.getButton(name).click();
    await this.preview.waitFor();
  }

  /** Adds `file` to an empty Library and opens it from My memes. */
  async openFile(file: FilePayload): Promise<void> {
    await this.app.addFiles([file]);
    await expect(this.app.memeTiles).toHaveCount(1);
    await this.app.openTab('Maker');
    await this.page.getByRole('checkbox', { name: 'My memes' }).click();
    await this.app.memeTiles.click();
    await this.preview.waitFor();
  }

  getLayerChip(layerNumber: number): Locator {
    return this.page.getByRole('checkbox', { name: `Text ${layerNumber}:` });
  }

  async typeCaption(
    layerNumber: number,
    text: string,
    style: { font?: string; fill?: string } = {},
  ): Promise<void> {
    await this.getLayerChip(layerNumber).click();
    await this.field.fill(text);
    if (style.font) await this.page.getByRole('checkbox', { name: `${style.font} font` }).click();
    if (style.fill) await this.page.getByRole('radio', { name: style.fill }).click();
  }

  /** The page coordinates of a point given in fractions of the preview. */
  async getPreviewPoint(x: number, y: number): Promise<Point> {
    const box = await this.preview.evaluate((element) => element.getBoundingClientRect());
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  /** Leaves the mouse button pressed. Positions are fractions of the preview. */
  async startDrag(from: Point, to: Point): Promise<void> {
    const start = await this.getPreviewPoint(from.x, from.y);
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.continueDrag(to);
  }

  async continueDrag(to: Point): Promise<void> {
    const end = await this.getPreviewPoint(to.x, to.y);
    await this.page.mouse.move(end.x, end.y, { steps: 20 });
  }

  /** Taps Share and returns the file that the share sheet receives. */
  async shareFile(): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.app.getButton('Share').click(),
    ]);
    return buffer(await download.createReadStream());
  }
}
