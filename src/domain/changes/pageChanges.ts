import { MAX_PAGE } from '../limits';
import { clamp } from '../math';
import type { Page, SessionChange } from '../session/types';

export const getLastPage = (page: Page) => page.total ?? MAX_PAGE;

/** Changing the page takes the logo down. */
export const setPage =
  ({ current, total }: Page): SessionChange =>
  state =>
    current === state.page.current
      ? { page: { ...state.page, total } }
      : {
          page: { ...state.page, current, total },
          logo: { ...state.logo, visible: false },
        };

export const turnPage =
  (step: 1 | -1): SessionChange =>
  (state, now) => {
    const { page } = state;
    const current = clamp(page.current + step, 1, getLastPage(page));
    return setPage({ ...page, current })(state, now);
  };
