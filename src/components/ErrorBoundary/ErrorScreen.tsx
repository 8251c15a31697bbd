import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { leaveSession } from '../../redux/session/connection';
import { selectLiveMembership } from '../../redux/session/selectors';
import { Button, EmptyState, Screen } from '../Common';

type ErrorScreenProps = { onRetry(): void };

export const ErrorScreen = ({ onRetry }: ErrorScreenProps) => {
  const dispatch = useAppDispatch();
  const isLive = useAppSelector(selectLiveMembership) !== null;

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message={
          isLive
            ? 'This screen stopped, but your session is still running.'
            : 'This screen stopped. Your sessions and settings are safe.'
        }
        action={{
          label: isLive ? 'Return to session' : 'Back to Home',
          onPress: onRetry,
        }}
      >
        {isLive && (
          <Button
            label="Leave session"
            variant="tertiary"
            onPress={() => {
              dispatch(leaveSession());
              onRetry();
            }}
          />
        )}
      </EmptyState>
    </Screen>
  );
};
