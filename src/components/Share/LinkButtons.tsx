import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Button, showToast } from '../Common';

type LinkButtonsProps = { url: string };

export const LinkButtons = ({ url }: LinkButtonsProps) => {
  const { sharing } = useServices();

  const copyLink = () => {
    sharing.copyText(url);
    showToast({ message: 'Link copied' });
  };

  const sendLink = () =>
    sharing.shareText(url).catch(() =>
      showToast({
        tone: 'error',
        message: 'Couldn’t open sharing. Copy the link instead.',
      }),
    );

  return (
    <View style={styles.row}>
      <Button
        label="Copy link"
        icon={Copy}
        onPress={copyLink}
        style={styles.button}
      />
      <Button
        label="Send"
        icon={Share}
        variant="secondary"
        onPress={sendLink}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '48%' },
});
