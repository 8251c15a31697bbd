import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { setLogo } from '../../domain/changes/stageChanges';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { selectIsOnline } from '../../redux/session/selectors';
import {
  AppText,
  Banner,
  Button,
  Card,
  ProgressBar,
  showToast,
} from '../Common';
import { LogoPreview } from './LogoPreview';
import { useLogoUpload } from './useLogoUpload';

export const LogoCard = () => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const logoId = useSessionState(state => state.logo.id);
  const { upload, chooseLogo, cancelUpload } = useLogoUpload();

  const removeLogo = () => {
    if (!changeSession(setLogo({ id: null, visible: false }))) return;
    showToast({
      message: 'Logo removed',
      action: {
        label: 'Undo',
        onPress: () => changeSession(setLogo({ id: logoId })),
      },
    });
  };

  return (
    <Card overline="Event logo">
      {logoId !== null && <LogoPreview key={logoId} logoId={logoId} />}
      <AppText variant="caption" tone="textSecondary">
        A holding screen for every display. Turn it on with “Show logo” on the
        Controller.
      </AppText>
      {upload.status === 'failed' && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Logo not uploaded"
          message={upload.message}
        />
      )}
      {upload.status === 'uploading' ? (
        <View style={styles.row}>
          <View style={styles.progress}>
            <AppText variant="labelSmall" tabular>
              {isOnline
                ? `Uploading ${Math.round(upload.fraction * 100)}%`
                : 'Reconnecting…'}
            </AppText>
            <ProgressBar label="Logo upload" fraction={upload.fraction} />
          </View>
          <Button
            label="Cancel"
            variant="tertiary"
            size="compact"
            onPress={cancelUpload}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <Button
            label={logoId === null ? 'Choose a picture' : 'Replace'}
            icon={ImagePlus}
            variant="secondary"
            size="compact"
            disabled={!isOnline}
            onPress={chooseLogo}
            style={styles.button}
          />
          {logoId !== null && (
            <Button
              label="Remove"
              variant="tertiary"
              size="compact"
              disabled={!isOnline}
              onPress={removeLogo}
              style={styles.button}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  progress: { flex: 1, gap: 6 },
  button: { flex: 1 },
});
