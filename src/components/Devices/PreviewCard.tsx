import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import { Button, Card } from '../Common';
import { LivePreview } from './LivePreview';

export const PreviewCard = () => {
  const navigation = useNavigation();

  return (
    <Card overline="Live preview">
      <LivePreview />
      <Button
        label="Full screen"
        icon={Maximize}
        variant="tertiary"
        size="compact"
        onPress={() => navigation.navigate('ControllerStage')}
      />
    </Card>
  );
};
