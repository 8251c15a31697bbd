import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Result } from '../../domain/result';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

type TextPromptProps = Pick<
  ComponentProps<typeof TextField>,
  'label' | 'hint' | 'characterLimit' | 'autoCapitalize'
> & {
  title: string;
  confirmLabel: string;
  initialText: string;
  parse(text: string): Result<string>;
  renderLeading?(text: string): ReactNode;
  onSubmit(value: string): void;
  onCancel(): void;
};

/** A dialog with one field. Mount it to open it. */
export const TextPrompt = ({
  title,
  confirmLabel,
  initialText,
  parse,
  renderLeading,
  onSubmit,
  onCancel,
  ...fieldProps
}: TextPromptProps) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  const submitText = () => {
    const result = parse(text);
    if (result.ok) onSubmit(result.value);
    else setError(result.message);
  };

  return (
    <ConfirmDialog
      visible
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={submitText}
      onCancel={onCancel}
    >
      <TextField
        {...fieldProps}
        value={text}
        error={error}
        leading={renderLeading?.(text)}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
      />
    </ConfirmDialog>
  );
};
