import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Palette from 'lucide-react-native/icons/palette';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet } from 'react-native';
import { setBlank } from '../../domain/changes/stageChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import {
  ActionBar,
  ActionBarItem,
  Button,
  LIMITED_FONT_SCALE,
} from '../Common';

export const ControllerActionBar = () => {
  const navigation = useNavigation();
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const isBlank = useSessionState(state => state.display.blank);

  return (
    <ActionBar>
      <ActionBarItem
        icon={QrCode}
        label="Share"
        onPress={() => navigation.navigate('ShareSession')}
      />
      <ActionBarItem
        icon={ListOrdered}
        label="Rundown"
        onPress={() => navigation.navigate('Rundown')}
      />
      <ActionBarItem
        icon={Palette}
        label="Style"
        onPress={() => navigation.navigate('Style')}
      />
      <Button
        label={isBlank ? 'Stage is blank' : 'Blank'}
        icon={EyeOff}
        variant={isBlank ? 'warning' : 'tertiary'}
        size="compact"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        disabled={!isOnline}
        onPress={() => changeSession(setBlank(!isBlank))}
        style={styles.blank}
      />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  // Neither label changes the size, so the items beside it stay still.
  blank: {
    width: '42%',
    maxWidth: 168,
    height: 52,
    paddingVertical: 0,
    paddingHorizontal: 8,
  },
});
