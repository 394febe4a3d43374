import { expect } from '@playwright/test';
import type { OperatorsResponse } from '@transit/core';
import { test } from './support/previewTest';

test('Data sources credited', async ({ api, phone }) => {
  const { operators }: OperatorsResponse = await (await api.get('/operators')).json();

  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: /^Data sources/ }).click();

  const credits = phone.getByRole('link', { name: /Source: .*Licence: CC BY 4\.0/ });
  await expect(credits).toHaveCount(4);
  // The page gives the second sentence of an attribution, the modification notice, once for all operators.
  await expect(credits).toContainText(operators.map(({ attribution }) => attribution.split('. ')[0]));
  await expect(phone.getByText(/modified/)).toBeVisible();
});
