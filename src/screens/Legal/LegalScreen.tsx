import { Screen, SettingsRow, SettingsSection } from '../../components/Common';
import type { ScreenProps } from '../../navigation/types';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export const LegalScreen = ({ navigation }: ScreenProps<'Legal'>) => (
  <Screen title="Legal" onBack={navigation.goBack}>
    <SettingsSection>
      {(['terms', 'privacy', 'licences'] as const).map(document => (
        <SettingsRow
          key={document}
          {...LEGAL_DOCUMENTS[document]}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
    </SettingsSection>
  </Screen>
);
