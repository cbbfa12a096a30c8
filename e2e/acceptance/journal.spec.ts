import { answerDialog, openApp } from '../support/app';
import { expect, test } from '../support/test';

const getCards = (page) => page.getByTestId('journal-list').getByRole('button');
const getField = (page, name: string) => page.getByRole('textbox', { name });

test('acceptance 9: the list follows creating, renaming and deleting an entry', async ({
  page,
}) => {
  await openApp(page, '/journal');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await page.getByRole('button', { name: 'Write an entry' }).click();
  await getField(page, 'Title').fill('Morning bowls');
  await getField(page, 'Experience').fill('Calm afterwards.');
  await page.getByRole('radio', { name: 'Great' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getCards(page)).toHaveText([/^Morning bowls.*Calm afterwards/]);

  await getCards(page).click();
  await getField(page, 'Title').fill('Evening bowls');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getCards(page)).toHaveText([/^Evening bowls.*Calm afterwards/]);

  await getCards(page).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('typing in the middle of the body keeps the caret there', async ({ page }) => {
  await openApp(page, '/journal-entry');
  const body = getField(page, 'Experience');
  await body.fill('bowl');
  await body.press('Home');
  await body.pressSequentially('large ');

  await expect(body).toHaveValue('large bowl');
});
