import Bell from 'lucide-react-native/icons/bell';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useAppDispatch, useAppSelector } from '../../hooks/useRedux';
import { updateSettings } from '../../redux/slices/settingsSlice';

const CUE_OPTIONS = [
  {
    setting: 'vibrationCues',
    title: 'Vibrate on cues',
    shortTitle: 'Vibrate',
    icon: Vibrate,
  },
  {
    setting: 'chimeCues',
    title: 'Chime on cues',
    shortTitle: 'Chime',
    icon: Bell,
  },
] as const;

export const useCueOptions = () => {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(root => root.settings);
  return CUE_OPTIONS.map(({ setting, ...option }) => ({
    ...option,
    value: settings[setting],
    onChange: (value: boolean) =>
      dispatch(updateSettings({ [setting]: value })),
  }));
};
