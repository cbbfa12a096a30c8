import type { Page } from '@playwright/test';

import type { PreviewControls } from '@/dev/previewControls';
import { encodeRecord, getCollectionKeyPrefix } from '@/src/store/persistence/recordFormat';

export interface LaunchState {
  controls?: Partial<PreviewControls>;
  /** Stored records by slice name. A record without an id is its slice's single record. */
  records?: Record<string, object[]>;
}

function encodeEntries(records: Record<string, { id?: string }[]>) {
  return Object.entries(records).flatMap(([name, items]) =>
    items.map((item) => [
      getCollectionKeyPrefix(name) + (item.id ?? 'current'),
      encodeRecord(item),
    ]),
  );
}

/** Opens `route` with the given preview controls and stored records. A reload keeps later changes. */
export async function openApp(
  page: Page,
  route: string,
  { controls = {}, records = {} }: LaunchState = {},
) {
  await page.addInitScript(
    ({ controls, entries }) => {
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [name, value] of Object.entries(controls))
        sessionStorage.setItem(`preview.${name}`, value);
      for (const [key, text] of entries) localStorage.setItem(key, text);
    },
    { controls, entries: encodeEntries(records) },
  );
  await page.goto(route);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
}

/** Changes a preview control while the app runs, as the preview panel does. */
export async function setControl<Name extends keyof PreviewControls>(
  page: Page,
  name: Name,
  value: PreviewControls[Name],
) {
  await page
    .locator('.preview-panel label', { hasText: new RegExp(`^${name}`) })
    .locator('select')
    .selectOption(value, { force: true });
}

/** Answers the confirmation dialog. */
export async function answerDialog(page: Page, buttonName: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}
