import { SettingsSection, SwitchRow } from '../Common';
import { useCueOptions } from './useCueOptions';

export const CueSection = () => (
  <SettingsSection
    title="Cues on this device"
    footnote="One pulse for a new note, two at the warning and three at zero. Cues play only while Wingcue is on screen."
  >
    {useCueOptions().map(({ title, icon, value, onChange }) => (
      <SwitchRow
        key={title}
        title={title}
        icon={icon}
        value={value}
        onChange={onChange}
      />
    ))}
  </SettingsSection>
);
