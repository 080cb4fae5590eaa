import type { Page } from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** The steps of the tour, in words as short as a route description's. */
export function guide(
  page: Page,
  look: (stop: string) => Promise<void>,
  advanceDays: (days: number) => Promise<void>
) {
  const dialogs = page.locator('[role=dialog], [role=alertdialog]');
  const tap = (name: Name, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).first().click();

  /** Taps what opens a sheet or dialog, and looks at it. */
  async function open(name: Name, stop: string) {
    await tap(name);
    await dialogs.and(page.locator(':not([inert])')).last().waitFor();
    await look(stop);
  }

  async function close() {
    const top = await dialogs.last().elementHandle();
    await page.keyboard.press('Escape');
    await top!.waitForElementState('hidden');
  }

  return {
    page,
    look,
    advanceDays,
    tap,
    open,
    close,
    async peek(name: Name, stop: string) {
      await open(name, stop);
      await close();
    },
    async visit(path: string, stop?: string) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      if (stop) await look(stop);
    },
    /** Looks once a text has appeared. */
    async lookAt(text: Name, stop: string) {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await look(stop);
    },
    fill: (name: string, text: string) =>
      page.getByLabel(name, { exact: true }).last().fill(text)
  };
}

export type Guide = ReturnType<typeof guide>;
export type Leg = (
  guide: Guide,
  ids: { programId: string; sessionId: string }
) => Promise<void>;
