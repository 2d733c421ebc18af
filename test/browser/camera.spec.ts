import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import {
  chooseFiles,
  getControl,
  getText,
  openArea,
  pressDialogButton,
  registerSeafarer,
} from '../support/seafarer-app';

test.beforeEach(async ({ page }) => {
  await registerSeafarer(page);
  await openArea(page, 'Documents');
  await getControl(page, 'Add document').click();
});

/** Accepts the photo under review and measures the file that the viewer's Share downloads. */
async function acceptAndMeasurePhoto(page: Page) {
  await pressDialogButton(page, 'Use photo');
  await getControl(page, 'Page 1').click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressDialogButton(page, 'Share')]);
  const { format, width, height } = await sharp(await download.path()).metadata();
  return { format, width, height };
}

// Chromium's synthetic camera delivers 3840 by 2160 pixels.
test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });
  test.beforeEach(({ page }) => getControl(page, 'Camera').click());

  test('a photo becomes a JPEG of at most 3000 pixels', async ({ page }) => {
    await pressDialogButton(page, 'Take photo');
    expect(await acceptAndMeasurePhoto(page)).toEqual({ format: 'jpeg', width: 3000, height: 1688 });
  });

  test('Rotate turns the photo', async ({ page }) => {
    await pressDialogButton(page, 'Take photo');
    await pressDialogButton(page, 'Rotate');
    expect(await acceptAndMeasurePhoto(page)).toMatchObject({ width: 1688, height: 3000 });
  });

  test('dragging a corner crops the full-resolution photo', async ({ page }) => {
    await pressDialogButton(page, 'Take photo');
    const handle = getControl(page, 'Top left crop corner');
    await handle.hover();
    const box = (await handle.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(page.viewportSize()!.width / 2, box.y, { steps: 5 });
    await page.mouse.up();
    expect(await acceptAndMeasurePhoto(page)).toMatchObject({ width: 1920, height: 2160 });
  });

  test('arrow keys move a crop corner', async ({ page }) => {
    await pressDialogButton(page, 'Take photo');
    for (let pressCount = 0; pressCount < 10; pressCount++)
      await getControl(page, 'Bottom right crop corner').press('ArrowLeft');
    expect(await acceptAndMeasurePhoto(page)).toMatchObject({ width: 2880, height: 2160 });
  });

  test('Add another page keeps a photo and Retake discards one', async ({ page }) => {
    for (const name of ['Retake', 'Add another page', 'Use photo']) {
      await pressDialogButton(page, 'Take photo');
      await pressDialogButton(page, name);
    }
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getControl(page, /^Page \d$/)).toHaveCount(2);
  });

  test('closing stops the camera', async ({ page }) => {
    await expect(getControl(page, 'Take photo')).toBeEnabled();
    const stream = await page
      .locator('video')
      .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
    await pressDialogButton(page, 'Close');
    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  });

  test('the viewfinder and the review have no accessibility violations', async ({ page }) => {
    await expect(getControl(page, 'Take photo')).toBeEnabled();
    await expectNoAxeViolations(page);
    await pressDialogButton(page, 'Take photo');
    await expect(getControl(page, 'Top left crop corner')).toBeVisible();
    await expectNoAxeViolations(page);
  });
});

test('a denied permission explains itself and offers the gallery', async ({ page, context }) => {
  await context.grantPermissions([]);
  await getControl(page, 'Camera').click();
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await chooseFiles(page, 'Choose from gallery', await createImageFile('certificate'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getControl(page, 'Page 1')).toBeVisible();
});

test.describe('viewer', () => {
  async function openViewer(page: Page, files: Parameters<typeof chooseFiles>[2]) {
    await chooseFiles(page, 'File', files);
    await getControl(page, 'Page 1').click();
  }

  test('moves to the next page', async ({ page }) => {
    await openViewer(page, [
      await createImageFile('certificate'),
      await createImageFile('portrait', { width: 900 }),
    ]);
    await pressDialogButton(page, 'Next page');
    await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toHaveJSProperty('naturalWidth', 900);
    await expect(getControl(page, 'Next page')).toBeDisabled();
  });

  test('zooms an image', async ({ page }) => {
    await openViewer(page, await createImageFile('certificate'));
    await pressDialogButton(page, 'Zoom in');
    await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toHaveJSProperty('width', 780);
  });

  test('embeds a PDF that is named .html as a PDF', async ({ page }) => {
    await openViewer(page, { name: 'scan.html', mimeType: 'text/html', buffer: Buffer.from('%PDF-1.4\n') });
    const contentType = await page
      .getByTitle('Page 1 of 1')
      .evaluate(async ({ src }: HTMLIFrameElement) => (await (await fetch(src)).blob()).type);
    expect(contentType).toBe('application/pdf');
  });

  test('says that an unsynced HEIC shows after sync', async ({ page }) => {
    await openViewer(page, {
      name: 'scan.heic',
      mimeType: 'image/heic',
      buffer: Buffer.from('\0\0\0\x18ftypheic'),
    });
    await expect(getText(page, /once it has synced/)).toBeVisible();
  });
});
