import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLastPage, turnPage } from '../../../domain/changes/pageChanges';
import { useChangeSession } from '../../../hooks/useChangeSession';
import { useAppSelector } from '../../../hooks/useRedux';
import { useSessionState } from '../../../hooks/useSessionState';
import { selectIsOnline } from '../../../redux/session/selectors';
import { Button, Card, LIMITED_FONT_SCALE } from '../../Common';
import { SegmentControls } from '../../Rundown/SegmentControls';
import { PageNumber } from './PageNumber';
import { PageSheet } from './PageSheet';

type PageCardProps = {
  isEnlarged: boolean;
  /** They are in the timer card, unless that is hidden. */
  hasSegmentControls: boolean;
};

export const PageCard = ({ isEnlarged, hasSegmentControls }: PageCardProps) => {
  const changeSession = useChangeSession();
  const isOnline = useAppSelector(selectIsOnline);
  const page = useSessionState(state => state.page);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const pageNumber = (
    <PageNumber
      page={page}
      isEnlarged={isEnlarged}
      disabled={!isOnline}
      onPress={() => setIsSheetVisible(true)}
    />
  );
  const buttonProps = {
    variant: 'secondary' as const,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
    style: [styles.button, isEnlarged && styles.enlargedButton],
  };

  return (
    <Card style={!isEnlarged && styles.compactCard}>
      {isEnlarged && pageNumber}
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label="Prev"
          icon={ChevronLeft}
          disabled={!isOnline || page.current <= 1}
          onPress={() => changeSession(turnPage(-1))}
        />
        {!isEnlarged && pageNumber}
        <Button
          {...buttonProps}
          label="Next"
          trailingIcon={ChevronRight}
          disabled={!isOnline || page.current >= getLastPage(page)}
          onPress={() => changeSession(turnPage(1))}
        />
      </View>
      {hasSegmentControls && <SegmentControls />}
      {isSheetVisible && (
        <PageSheet page={page} onClose={() => setIsSheetVisible(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  compactCard: { paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 8 },
  button: {
    flex: 3,
    gap: 2,
    minWidth: 78,
    minHeight: 60,
    paddingHorizontal: 0,
  },
  enlargedButton: { minHeight: 104, borderRadius: 24 },
});
