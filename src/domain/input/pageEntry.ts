import type { Page } from '../session/types';
import { normalizeTypedText } from './normalize';
import { parsePageNumber, parsePageTotal } from './pages';

type PageEntry =
  { ok: true; value: Page } | { ok: false; field: keyof Page; message: string };

/** Reads both fields of the page form. An empty page keeps `currentPage`. */
export const parsePageEntry = (
  texts: Record<keyof Page, string>,
  currentPage: number,
): PageEntry => {
  const keepsPage = normalizeTypedText(texts.current) === '';
  const total = parsePageTotal(texts.total, keepsPage ? currentPage : 1);
  if (!total.ok) return { ...total, field: 'total' };
  if (keepsPage) {
    return { ok: true, value: { current: currentPage, total: total.value } };
  }
  const current = parsePageNumber(texts.current, total.value);
  return current.ok
    ? { ok: true, value: { current: current.value, total: total.value } }
    : { ...current, field: 'current' };
};
