import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, LoadingState, Screen } from '../../components/Common';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { LEGAL_DOCUMENTS } from './legalDocuments';
import { createStyles } from './LegalDocumentScreen.styles';

export const LegalDocumentScreen = ({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>) => {
  const styles = useStyles(createStyles);
  const { DocumentView, serverUrl } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { document } = route.params;

  const reloadDocument = () => {
    setIsLoaded(false);
    setHasFailed(false);
  };

  return (
    <Screen
      title={LEGAL_DOCUMENTS[document].title}
      onBack={navigation.goBack}
      circle={false}
      scroll={false}
    >
      {hasFailed ? (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="Couldn’t load this page"
          message="Check your connection and try again."
          action={{ label: 'Try again', onPress: reloadDocument }}
        />
      ) : (
        <View style={styles.frame}>
          <DocumentView
            url={`${serverUrl}/legal/${document}`}
            style={styles.page}
            onLoad={() => setIsLoaded(true)}
            onError={() => setHasFailed(true)}
          />
          {!isLoaded && (
            <View style={styles.cover}>
              <LoadingState message="Loading" />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
};
