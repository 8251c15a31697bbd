import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import {
  shouldOfferFreshStart,
  startFresh,
} from '../../domain/changes/sessionChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionClock } from '../../hooks/useSessionClock';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { Banner, ConfirmDialog } from '../Common';

export const FreshStartBanner = () => {
  const changeSession = useChangeSession();
  const getSessionTime = useSessionClock();
  const isOnline = useAppSelector(selectIsOnline);
  const state = useSessionState(sessionState => sessionState);
  const [step, setStep] = useState<'offered' | 'confirming' | 'dismissed'>(
    'offered',
  );
  const now = getSessionTime();
  const isOffered =
    isOnline && now !== null && shouldOfferFreshStart(state, now);
  if (!isOffered || step === 'dismissed') return null;

  return (
    <>
      <Banner
        tone="positive"
        title="As you left it last time"
        action={{ label: 'Start fresh', onPress: () => setStep('confirming') }}
        onDismiss={() => setStep('dismissed')}
      />
      <ConfirmDialog
        visible={step === 'confirming'}
        icon={RotateCcw}
        title="Start fresh?"
        message="This resets the timer, page, note, Blank and the last show’s times. The style and the rundown stay."
        confirmLabel="Start fresh"
        onConfirm={() => {
          if (changeSession(startFresh())) setStep('offered');
        }}
        onCancel={() => setStep('offered')}
      />
    </>
  );
};
