import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import {
  Button,
  ConfirmDialog,
  LIMITED_FONT_SCALE,
} from '../../components/Common';
import {
  getContrastWarning,
  haveSameColors,
  pickColors,
} from '../../domain/style/colors';
import {
  isSameDraft,
  needsPro,
  type StyleDraft,
} from '../../domain/style/draft';

type SaveButtonProps = {
  saved: StyleDraft;
  draft: StyleDraft;
  hasPro: boolean;
  isOnline: boolean;
  onSave(draft: StyleDraft): void;
  onUpgrade(): void;
};

export const SaveButton = ({
  saved,
  draft,
  hasPro,
  isOnline,
  onSave,
  onUpgrade,
}: SaveButtonProps) => {
  const [dialog, setDialog] = useState<'pro' | 'contrast' | null>(null);
  const isLocked = !hasPro && needsPro(draft, saved);
  const draftWithSavedColors = { ...draft, ...pickColors(saved) };
  const contrastWarning = haveSameColors(draft, saved)
    ? null
    : getContrastWarning(draft);

  const requestSave = () => {
    if (isLocked) setDialog('pro');
    else if (contrastWarning !== null) setDialog('contrast');
    else onSave(draft);
  };

  const confirmSave = (confirmedDraft: StyleDraft) => {
    setDialog(null);
    onSave(confirmedDraft);
  };

  return (
    <>
      <Button
        label="Save"
        size="compact"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        icon={isLocked ? Lock : undefined}
        disabled={!isOnline || isSameDraft(draft, saved)}
        onPress={requestSave}
      />
      <ConfirmDialog
        visible={dialog === 'pro'}
        icon={Lock}
        title="These colours need Pro"
        message="Pro puts your own colours and presets on the stage. Layout, text size, weight and the warning time are free."
        confirmLabel="See Pro"
        onConfirm={() => {
          setDialog(null);
          onUpgrade();
        }}
        secondaryAction={
          isSameDraft(draftWithSavedColors, saved)
            ? undefined
            : {
                label: 'Save without the colours',
                onPress: () => confirmSave(draftWithSavedColors),
              }
        }
        onCancel={() => setDialog(null)}
      />
      <ConfirmDialog
        visible={dialog === 'contrast'}
        icon={TriangleAlert}
        title="Save colours that are too alike?"
        message={contrastWarning ?? undefined}
        confirmLabel="Save anyway"
        cancelLabel="Keep editing"
        onConfirm={() => confirmSave(draft)}
        onCancel={() => setDialog(null)}
      />
    </>
  );
};
