import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { Button, EmptyState } from '../Common';
import { OfflineBanner } from './OfflineBanner';

type EmptyRundownProps = { onAddSegment(): void };

export const EmptyRundown = ({ onAddSegment }: EmptyRundownProps) => {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <>
      <EmptyState
        icon={ListOrdered}
        title="Plan the whole show"
        message="List your talks or songs once. Then one tap sets the timer and pages for each."
        action={{
          label: 'Paste a rundown',
          icon: ClipboardPaste,
          onPress: () => navigation.navigate('RundownImport'),
        }}
      >
        <Button
          label="Add a segment"
          icon={Plus}
          variant="secondary"
          disabled={!isOnline}
          onPress={onAddSegment}
        />
        <Button
          label="Saved rundowns"
          icon={Bookmark}
          variant="plain"
          onPress={() => navigation.navigate('SavedRundowns')}
        />
      </EmptyState>
      <OfflineBanner />
    </>
  );
};
