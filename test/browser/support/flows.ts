import type { Page } from '@playwright/test';

export type Credentials = { code: string; pin: string };

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** From Home to the Controller. Reads the code and PIN from its header. */
export const createSession = async (
  page: Page,
  name = 'Sunday service',
): Promise<Credentials> => {
  await pressButton(page, 'Create session');
  await page.getByLabel('Session name (optional)').fill(name);
  await pressButton(page, 'Create');
  const header = await page.getByText(/^\w{6} · PIN \d{4}$/).innerText();
  return { code: header.slice(0, 6), pin: header.slice(-4) };
};

/** From Home, through the Manual tab, up to the press of Join. */
export const joinSession = async (
  page: Page,
  { code, pin }: Credentials,
  role: 'Display' | 'Controller',
  deviceName: string = role,
) => {
  await pressButton(page, 'Join session');
  await page.getByRole('tab', { name: 'Manual' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'PIN' }).fill(pin);
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Device name' }).fill(deviceName);
  await pressButton(page, 'Join');
};
