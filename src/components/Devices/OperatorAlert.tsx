import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { setJoinLocked } from '../../domain/changes/sessionChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { useSessionHasPro } from '../../hooks/useSessionHasPro';
import { useSessionState } from '../../hooks/useSessionState';
import { liftPinLockout } from '../../redux/session/clientThunks';
import { dismissAlert } from '../../redux/slices/sessionSlice';
import { Banner, showToast } from '../Common';

const PinLockoutBanner = () => {
  const dispatch = useAppDispatch();

  return (
    <Banner
      icon={ShieldAlert}
      title="Too many wrong PINs"
      message="Joining by PIN is paused for 10 minutes."
      action={{ label: 'Lift', onPress: () => dispatch(liftPinLockout()) }}
    />
  );
};

type DeviceAlertProps = { name: string; onDismiss(): void };

const ControllerJoinedBanner = ({ name, onDismiss }: DeviceAlertProps) => {
  const changeSession = useChangeSession();
  const isLocked = useSessionState(state => state.session.joinLocked);

  const lockJoining = () => {
    if (!changeSession(setJoinLocked(true))) return;
    onDismiss();
    showToast({ tone: 'success', message: 'Joining is locked' });
  };

  return (
    <Banner
      tone="positive"
      icon={UserPlus}
      title={`${name} joined`}
      message="As a controller."
      action={
        isLocked ? undefined : { label: 'Lock joining', onPress: lockJoining }
      }
      onDismiss={onDismiss}
    />
  );
};

const LimitReachedBanner = ({ name, onDismiss }: DeviceAlertProps) => {
  const navigation = useNavigation();
  const isPro = useSessionHasPro();

  const openRemedy = () => {
    onDismiss();
    navigation.navigate(isPro ? 'Devices' : 'Upgrade');
  };

  return (
    <Banner
      icon={UserX}
      title={`${name} couldn’t join`}
      message="No slot was free."
      action={{ label: isPro ? 'Devices' : 'Upgrade', onPress: openRemedy }}
      onDismiss={onDismiss}
    />
  );
};

const BANNER_BY_ALERT_TYPE = {
  controllerJoined: ControllerJoinedBanner,
  limitReached: LimitReachedBanner,
};

/** One banner at a time, since it floats over the operator's controls. */
export const OperatorAlert = () => {
  const dispatch = useAppDispatch();
  const isPinLockedOut = useAppSelector(root => root.session.isPinLockedOut);
  const alert = useAppSelector(root => root.session.alerts.at(-1));
  if (isPinLockedOut) return <PinLockoutBanner />;
  if (!alert) return null;

  const AlertBanner = BANNER_BY_ALERT_TYPE[alert.type];
  return (
    <AlertBanner
      name={alert.name}
      onDismiss={() => dispatch(dismissAlert(alert.type))}
    />
  );
};
