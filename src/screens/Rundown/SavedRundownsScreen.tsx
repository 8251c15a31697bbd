import Bookmark from 'lucide-react-native/icons/bookmark';
import { EmptyState, Screen } from '../../components/Common';
import { ConnectionBanner } from '../../components/Controller/ConnectionBanner';
import { SavedRundownRow } from '../../components/Rundown/SavedRundownRow';
import { SaveRundownCard } from '../../components/Rundown/SaveRundownCard';
import { useAppSelector } from '../../hooks/useRedux';
import type { ScreenProps } from '../../navigation/types';

export const SavedRundownsScreen = ({
  navigation,
}: ScreenProps<'SavedRundowns'>) => {
  const savedRundowns = useAppSelector(root => root.savedRundowns);

  return (
    <Screen
      title="Saved rundowns"
      subtitle="On this device, for any session"
      onBack={navigation.goBack}
    >
      <SaveRundownCard />
      {savedRundowns.map(rundown => (
        <SavedRundownRow
          key={rundown.id}
          rundown={rundown}
          onApplied={navigation.goBack}
        />
      ))}
      {savedRundowns.length === 0 && (
        <EmptyState
          icon={Bookmark}
          tone="neutral"
          title="Nothing saved yet"
          message="Once a session has a rundown, save it here to use in the next show."
        />
      )}
      <ConnectionBanner />
    </Screen>
  );
};
