import Activity from 'lucide-react-native/icons/activity';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useRedux';
import { useServices } from '../../hooks/useServices';
import { formatDiagnostics } from '../../redux/slices/diagnosticsSlice';
import {
  AppText,
  BottomSheet,
  SettingsRow,
  SettingsSection,
  SwitchRow,
} from '../Common';

type DiagnosticsSectionProps = {
  isIncluded: boolean;
  disabled: boolean;
  onChange(isIncluded: boolean): void;
};

export const DiagnosticsSection = ({
  isIncluded,
  disabled,
  onChange,
}: DiagnosticsSectionProps) => {
  const { device } = useServices();
  const entries = useAppSelector(root => root.diagnostics);
  const [isReading, setIsReading] = useState(false);

  return (
    <>
      <SettingsSection footnote="Diagnostics list this device’s model and its recent connections. They hold no PIN, code or note.">
        <SwitchRow
          icon={Activity}
          title="Attach diagnostics"
          value={isIncluded}
          disabled={disabled}
          onChange={onChange}
        />
        <SettingsRow
          icon={ScrollText}
          title="Read diagnostics"
          onPress={() => setIsReading(true)}
        />
      </SettingsSection>
      <BottomSheet
        visible={isReading}
        title="Diagnostics"
        subtitle="Exactly what would be attached."
        onClose={() => setIsReading(false)}
      >
        <AppText variant="caption" tabular selectable>
          {formatDiagnostics(entries, device.description)}
        </AppText>
      </BottomSheet>
    </>
  );
};
