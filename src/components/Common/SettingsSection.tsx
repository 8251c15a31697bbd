import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

type SettingsSectionProps = {
  title?: string;
  footnote?: string;
  /** Rows, which get a divider between them. */
  children: ReactNode;
};

export const SettingsSection = ({
  title,
  footnote,
  children,
}: SettingsSectionProps) => (
  <View style={styles.section}>
    {title !== undefined && (
      <AppText variant="overline" role="heading" style={styles.text}>
        {title}
      </AppText>
    )}
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
    {footnote !== undefined && (
      <AppText variant="caption" tone="textSecondary" style={styles.text}>
        {footnote}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 8 },
  text: { paddingHorizontal: 4 },
  rows: { gap: 0, paddingVertical: 4 },
});
