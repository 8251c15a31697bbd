import { useState } from 'react';
import { setPage } from '../../../domain/changes/pageChanges';
import { parsePageEntry } from '../../../domain/input/pageEntry';
import type { Page } from '../../../domain/session/types';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { BottomSheet, Button, TextField } from '../../Common';

type PageSheetProps = { page: Page; onClose(): void };

export const PageSheet = ({ page, onClose }: PageSheetProps) => {
  const changeSession = useChangeSession();
  const [currentText, setCurrentText] = useState('');
  /** Null until it is edited, so that it follows another operator's total. */
  const [editedTotalText, setEditedTotalText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const totalText = editedTotalText ?? String(page.total ?? '');
  const entry = parsePageEntry(
    { current: currentText, total: totalText },
    page.current,
  );

  const getError = (field: keyof Page) =>
    isSubmitted && !entry.ok && entry.field === field ? entry.message : null;

  const submitEntry = () => {
    setIsSubmitted(true);
    if (entry.ok && changeSession(setPage(entry.value))) onClose();
  };

  const fieldProps = {
    keyboardType: 'number-pad',
    returnKeyType: 'done',
    onSubmitEditing: submitEntry,
  } as const;

  return (
    <BottomSheet
      visible
      title="Go to page"
      onClose={onClose}
      footer={<Button label="Set page" onPress={submitEntry} />}
    >
      <TextField
        {...fieldProps}
        label="Page"
        autoFocus
        placeholder={String(page.current)}
        value={currentText}
        onChangeText={setCurrentText}
        error={getError('current')}
      />
      <TextField
        {...fieldProps}
        label="Total pages (optional)"
        selectTextOnFocus
        placeholder="No total"
        value={totalText}
        onChangeText={setEditedTotalText}
        error={getError('total')}
      />
    </BottomSheet>
  );
};
