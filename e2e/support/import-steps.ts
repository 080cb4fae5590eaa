import type { Page } from 'playwright-core';

/** From the import screen, at any step that offers a file. */
export async function chooseCsv(page: Page, lines: readonly string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  await (
    await chooser
  ).setFiles({
    name: 'history.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n'))
  });
}
