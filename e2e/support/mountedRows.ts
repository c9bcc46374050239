import type { Locator } from '@playwright/test';

import { expect } from './fixtures';

const MAX_MOUNTED_ROW_COUNT = 60;

/** A list mounts rows in proportion to its scroll velocity, so this counts while scrolling slowly. */
export async function expectBoundedRowCount(rows: Locator) {
  const { mouse } = rows.page();
  await mouse.move(150, 400);
  await expect(async () => {
    await mouse.wheel(0, -100);
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  }).toPass({ intervals: [200], timeout: 20_000 });
}
