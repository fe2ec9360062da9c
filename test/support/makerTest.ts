import { test as appTest } from './browserTest';
import { MakerDriver } from './makerDriver';
import { loadBuiltInTemplates } from './templates';

/** A square template whose two boxes lie on its plain white right half. */
export const TEMPLATE_NAME = 'No and Yes';
/** The colors of the editor's Red and Blue swatches. */
export const RED = '#EF4444';
export const BLUE = '#3B82F6';

/** Adds the `maker` fixture, and loads the template catalogue. */
export const test = appTest.extend<{ maker: MakerDriver }>({
  maker: [
    async ({ app }, provideFixture) => {
      await loadBuiltInTemplates();
      await provideFixture(new MakerDriver(app));
    },
    { auto: true },
  ],
});

export { expect } from './browserTest';
