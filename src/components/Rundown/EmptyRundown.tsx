import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useAppSelector } from '../../hooks/useRedux';
import { selectIsOnline } from '../../redux/session/selectors';
import { Button, EmptyState } from '../Common';
import { ConnectionBanner } from '../Controller/ConnectionBanner';

type EmptyRundownProps = { onAddSegment(): void };

export const EmptyRundown = ({ onAddSegment }: EmptyRundownProps) => {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <>
      <EmptyState
        icon={ListOrdered}
        title="Plan the whole show"
        message="List your talks or songs once. Each one then sets its own timer and pages."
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
      <ConnectionBanner />
    </>
  );
};
