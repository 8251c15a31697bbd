import { useState } from 'react';
import type { Result } from '../../domain/result';
import {
  parseFirstPage,
  parseSegmentDuration,
  parseSegmentPageTotal,
  parseSegmentTitle,
} from '../../domain/rundown/segmentFields';
import type { SegmentDraft } from '../../domain/rundown/types';
import { formatDuration } from '../../domain/timer/format';

type FieldName = 'title' | 'duration' | 'firstPage' | 'pageTotal';

const toTexts = (segment: SegmentDraft | null): Record<FieldName, string> => ({
  title: segment?.title ?? '',
  duration: segment?.durationMs ? formatDuration(segment.durationMs) : '',
  firstPage: String(segment?.firstPage ?? ''),
  pageTotal: String(segment?.pageTotal ?? ''),
});

/** Errors appear after the first submit, and clear as the user fixes them. */
export const useSegmentForm = (segment: SegmentDraft | null) => {
  const [initialTexts] = useState(() => toTexts(segment));
  const [texts, setTexts] = useState(initialTexts);
  const [showsErrors, setShowsErrors] = useState(false);

  const title = parseSegmentTitle(texts.title);
  const duration = parseSegmentDuration(texts.duration);
  const firstPage = parseFirstPage(texts.firstPage);
  const pageTotal = parseSegmentPageTotal(
    texts.pageTotal,
    firstPage.ok ? firstPage.value : null,
  );
  const results: Record<FieldName, Result<unknown>> = {
    title,
    duration,
    firstPage,
    pageTotal,
  };

  const getFieldProps = (name: FieldName) => {
    const result = results[name];
    return {
      value: texts[name],
      error: showsErrors && !result.ok ? result.message : null,
      onChangeText: (text: string) =>
        setTexts(previous => ({ ...previous, [name]: text })),
    };
  };

  /** Returns null, and shows the errors, if a field is invalid. */
  const submitForm = (): SegmentDraft | null => {
    setShowsErrors(true);
    if (!title.ok || !duration.ok || !firstPage.ok || !pageTotal.ok)
      return null;
    return {
      title: title.value,
      durationMs: duration.value,
      firstPage: firstPage.value,
      pageTotal: pageTotal.value,
    };
  };

  return {
    durationMs: duration.ok ? duration.value : null,
    hasChanges: JSON.stringify(texts) !== JSON.stringify(initialTexts),
    getFieldProps,
    submitForm,
  };
};
