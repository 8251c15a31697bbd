import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { describeApiError } from '../../api/describeApiError';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  TextField,
} from '../../components/Common';
import { DiagnosticsSection } from '../../components/Support/DiagnosticsSection';
import {
  parseReplyAddress,
  parseSupportMessage,
} from '../../domain/input/supportRequest';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../../domain/limits';
import { getErrorMessage } from '../../domain/result';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { editSupportDraft } from '../../redux/slices/supportDraftSlice';
import { sendSupportRequest } from '../../redux/supportThunks';
import { createStyles } from './SupportScreen.styles';

type Submission =
  | { status: 'draft' | 'invalid' | 'sending' }
  | { status: 'failed'; message: string }
  | { status: 'sent'; replyTo: string | undefined };

const FAILURE_MESSAGES = {
  service_unavailable:
    'Support is unavailable on the server right now. Try again later.',
  rate_limited: 'Too many messages from this network. Try again in an hour.',
  invalid_request: 'The server refused it. Check the reply address.',
};

export const SupportScreen = ({ navigation }: ScreenProps<'Support'>) => {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const draft = useAppSelector(root => root.supportDraft);
  const [submission, setSubmission] = useState<Submission>({ status: 'draft' });

  const message = parseSupportMessage(draft.message);
  const replyTo = parseReplyAddress(draft.replyTo);
  const showsErrors = submission.status === 'invalid';
  const isSending = submission.status === 'sending';

  const submitForm = async () => {
    if (!message.ok || !replyTo.ok) return setSubmission({ status: 'invalid' });
    setSubmission({ status: 'sending' });
    try {
      await dispatch(sendSupportRequest(message.value, replyTo.value));
      setSubmission({ status: 'sent', replyTo: replyTo.value });
    } catch (error) {
      setSubmission({
        status: 'failed',
        message: describeApiError(error, FAILURE_MESSAGES),
      });
    }
  };

  if (submission.status === 'sent') {
    return (
      <Screen title="Contact support" onBack={navigation.goBack} scroll={false}>
        <EmptyState
          icon={MailCheck}
          title="Message sent"
          message={
            submission.replyTo
              ? `Thank you. Any reply will go to ${submission.replyTo}.`
              : 'Thank you for telling us.'
          }
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Contact support"
      subtitle="Your draft is kept until it’s sent"
      onBack={navigation.goBack}
      footer={
        <>
          {submission.status === 'failed' && (
            <Banner
              tone="error"
              icon={CircleAlert}
              title="Not sent"
              message={submission.message}
            />
          )}
          <Button
            label="Send"
            icon={Send}
            loading={isSending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card style={styles.form}>
        <TextField
          label="Message"
          placeholder="What happened, and what did you expect?"
          value={draft.message}
          onChangeText={text => dispatch(editSupportDraft({ message: text }))}
          error={showsErrors ? getErrorMessage(message) : undefined}
          hint={`Up to ${MAX_SUPPORT_MESSAGE_LENGTH} characters.`}
          editable={!isSending}
          multiline
          inputStyle={styles.message}
        />
        <TextField
          label="Reply address (optional)"
          placeholder="name@example.com"
          value={draft.replyTo}
          onChangeText={text => dispatch(editSupportDraft({ replyTo: text }))}
          error={showsErrors ? getErrorMessage(replyTo) : undefined}
          editable={!isSending}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <DiagnosticsSection
        isIncluded={draft.includesDiagnostics}
        disabled={isSending}
        onChange={includesDiagnostics =>
          dispatch(editSupportDraft({ includesDiagnostics }))
        }
      />
    </Screen>
  );
};
