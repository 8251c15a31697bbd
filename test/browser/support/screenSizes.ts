import type { CDPSession, Page } from '@playwright/test';

const defineSize = (width: number, height: number, insets = {}) => ({
  viewport: { width, height },
  insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
});

export const screenSizes = {
  small: defineSize(320, 568, { top: 20 }),
  phone: defineSize(390, 844, { top: 47, bottom: 34 }),
  tablet: defineSize(820, 1180, { top: 24, bottom: 20 }),
  /** A phone's width, with the height to show a scrolling screen whole. */
  tall: defineSize(390, 1600, { top: 47, bottom: 34 }),
  smallLandscape: defineSize(568, 320),
  phoneLandscape: defineSize(844, 390, { right: 47, bottom: 21, left: 47 }),
  tabletLandscape: defineSize(1180, 820, { top: 24, bottom: 20 }),
  tv: defineSize(1920, 1080),
};

export type ScreenSize = keyof typeof screenSizes;

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe-area insets of that kind of device. */
export const setScreenSize = async (
  page: Page,
  size: ScreenSize,
): Promise<void> => {
  const { viewport, insets } = screenSizes[size];
  const session =
    sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
};
