import ImageIcon from 'lucide-react-native/icons/image';
import { setLogo } from '../../domain/changes/stageChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import { SwitchRow } from '../Common';

export const ShowLogoRow = () => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const logo = useSessionState(state => state.logo);

  return (
    <SwitchRow
      title="Show logo"
      subtitle={
        logo.id === null
          ? 'Add one under Style'
          : 'Until Start, a page turn or a note'
      }
      icon={ImageIcon}
      value={logo.visible}
      disabled={!isOnline || logo.id === null}
      onChange={visible => changeSession(setLogo({ visible }))}
    />
  );
};
