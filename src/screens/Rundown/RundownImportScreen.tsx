import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  DiscardDialog,
  Screen,
  showToast,
  TextField,
} from '../../components/Common';
import { ConnectionBanner } from '../../components/Controller/ConnectionBanner';
import { ApplySegmentsDialog } from '../../components/Rundown/ApplySegmentsDialog';
import { ImportErrors } from '../../components/Rundown/ImportErrors';
import { ImportExamples } from '../../components/Rundown/ImportExamples';
import { ImportSummary } from '../../components/Rundown/ImportSummary';
import { SegmentSummary } from '../../components/Rundown/SegmentSummary';
import { appendSegments } from '../../domain/changes/rundownChanges';
import { formatCount } from '../../domain/rundown/labels';
import {
  findSkippedRows,
  MAX_TEXT_LENGTH,
  parseRundown,
} from '../../domain/rundown/parseRundown';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../redux/session/selectors';
import { createStyles } from './RundownImportScreen.styles';

export const RundownImportScreen = ({
  navigation,
}: ScreenProps<'RundownImport'>) => {
  const styles = useStyles(createStyles);
  const { sharing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const hasRundown = useSessionState(
    state => state.rundown.segments.length > 0,
  );
  const changeSession = useChangeSession();
  const [text, setText] = useState('');
  const [step, setStep] = useState<'editing' | 'confirming' | 'applied'>(
    'editing',
  );

  const previewText = useDeferredValue(text);
  const { segments, errors, skippedRows } = useMemo(
    () => ({
      ...parseRundown(previewText),
      skippedRows: findSkippedRows(previewText),
    }),
    [previewText],
  );
  const isBlank = previewText.trim() === '';
  const segmentCountText = formatCount(segments.length, 'segment');

  // Leaves after a render, in which DiscardDialog stops guarding the text.
  useEffect(() => {
    if (step === 'applied') navigation.goBack();
  }, [step, navigation]);

  const pasteClipboard = async () => {
    const clipboardText = await sharing.readClipboardText().catch(() => '');
    if (clipboardText.trim() === '') {
      showToast({ tone: 'info', message: 'Copy a table or a list first.' });
    } else if (clipboardText.length > MAX_TEXT_LENGTH) {
      // A text field would take seconds to lay that much text out.
      showToast({
        tone: 'error',
        message: 'That is too much text. Copy only the rundown.',
      });
    } else {
      setText(clipboardText);
    }
  };

  const submitSegments = () => {
    if (hasRundown || errors.length > 0) setStep('confirming');
    else if (changeSession(appendSegments(segments))) setStep('applied');
  };

  const header = (
    <View style={styles.header}>
      <Card>
        <TextField
          label="Rundown text"
          hideLabel
          multiline
          placeholder="Paste or type one segment per line"
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          inputStyle={styles.input}
        />
        <Button
          label="Paste from clipboard"
          icon={ClipboardPaste}
          variant="secondary"
          size="compact"
          onPress={() => void pasteClipboard()}
        />
      </Card>
      {!isBlank && segments.length + errors.length === 0 && (
        <Banner
          title="No segments found"
          message="Put each one on its own line."
        />
      )}
      {segments.length + errors.length === 0 && <ImportExamples />}
      <ImportErrors errors={errors} />
      {segments.length > 0 && (
        <ImportSummary segments={segments} skippedRows={skippedRows} />
      )}
    </View>
  );

  return (
    <Screen
      title="Paste a rundown"
      subtitle="Preview it before it applies"
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <>
          <ConnectionBanner />
          <Button
            label={
              segments.length > 0 ? `Use ${segmentCountText}` : 'Use segments'
            }
            disabled={!isOnline || segments.length === 0}
            onPress={submitSegments}
          />
        </>
      }
    >
      <FlatList
        data={segments}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <Card accessible style={styles.segment}>
            <SegmentSummary {...item} index={index} />
          </Card>
        )}
        windowSize={5}
        // On Android, clipping the header would blur the text field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {step === 'confirming' && (
        <ApplySegmentsDialog
          title={`Use ${segmentCountText}?`}
          segments={segments}
          warning={
            errors.length > 0
              ? `${formatCount(errors.length, 'unreadable row')} will be left out.`
              : undefined
          }
          onApplied={() => setStep('applied')}
          onCancel={() => setStep('editing')}
        />
      )}
      <DiscardDialog
        hasChanges={text.trim() !== '' && step !== 'applied'}
        message="This text isn’t in the rundown yet."
      />
    </Screen>
  );
};
