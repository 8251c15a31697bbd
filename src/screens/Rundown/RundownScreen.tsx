import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionBar,
  ActionBarItem,
  Button,
  Card,
  IconButton,
  LIMITED_FONT_SCALE,
  Screen,
} from '../../components/Common';
import { ACTION_BAR_HEIGHT } from '../../components/Common/ActionBar';
import { ConnectionBanner } from '../../components/Controller/ConnectionBanner';
import { EmptyRundown } from '../../components/Rundown/EmptyRundown';
import { LoadSegmentDialog } from '../../components/Rundown/LoadSegmentDialog';
import { NextSegmentRow } from '../../components/Rundown/NextSegmentRow';
import { RundownOptionsSheet } from '../../components/Rundown/RundownOptionsSheet';
import { SegmentActionsSheet } from '../../components/Rundown/SegmentActionsSheet';
import { SegmentEditorSheet } from '../../components/Rundown/SegmentEditorSheet';
import { SegmentList } from '../../components/Rundown/SegmentList';
import { MAX_SEGMENT_COUNT } from '../../domain/limits';
import { formatSummary } from '../../domain/rundown/labels';
import type { Segment } from '../../domain/session/types';
import { useAppSelector } from '../../hooks/useRedux';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import type { ScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../redux/session/selectors';
import { createStyles } from './RundownScreen.styles';

type Overlay =
  | { type: 'actions' | 'load'; segmentId: string }
  | { type: 'editor'; segment: Segment | null }
  | { type: 'options' };

const BAR_MARGIN = 16;
const OFFLINE_BANNER_HEIGHT = 80;

export const RundownScreen = ({ navigation }: ScreenProps<'Rundown'>) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const segments = useSessionState(state => state.rundown.segments);
  const isOnline = useAppSelector(selectIsOnline);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const closeOverlay = () => setOverlay(null);
  const openEditor = (segment: Segment | null) =>
    setOverlay({ type: 'editor', segment });
  const openActions = useCallback(
    (segmentId: string) => setOverlay({ type: 'actions', segmentId }),
    [],
  );

  const isEmpty = segments.length === 0;
  const bottomInset =
    insets.bottom +
    ACTION_BAR_HEIGHT +
    BAR_MARGIN +
    (isOnline ? 0 : OFFLINE_BANNER_HEIGHT);

  const actionBar = (
    <>
      <ConnectionBanner />
      <ActionBar>
        <ActionBarItem
          icon={ClipboardPaste}
          label="Paste"
          onPress={() => navigation.navigate('RundownImport')}
        />
        <ActionBarItem
          icon={Bookmark}
          label="Saved"
          onPress={() => navigation.navigate('SavedRundowns')}
        />
        <ActionBarItem
          icon={ChartNoAxesColumn}
          label="Report"
          onPress={() => navigation.navigate('Report')}
        />
        <Button
          label="Add"
          aria-label="Add a segment"
          icon={Plus}
          disabled={!isOnline || segments.length >= MAX_SEGMENT_COUNT}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          onPress={() => openEditor(null)}
          style={styles.addButton}
        />
      </ActionBar>
    </>
  );

  // Overlays are outside Screen, which remounts its children when `scroll`
  // changes: another operator's first segment must not clear the editor.
  return (
    <>
      <Screen
        title="Rundown"
        subtitle={isEmpty ? undefined : formatSummary(segments)}
        onBack={navigation.goBack}
        headerRight={
          !isEmpty && (
            <IconButton
              icon={Ellipsis}
              label="Rundown options"
              onPress={() => setOverlay({ type: 'options' })}
            />
          )
        }
        circle={isEmpty}
        scroll={isEmpty}
        floatingBar={!isEmpty && actionBar}
        contentStyle={!isEmpty && styles.listContent}
      >
        {isEmpty ? (
          <EmptyRundown onAddSegment={() => openEditor(null)} />
        ) : (
          <>
            <Card style={styles.nextCard}>
              <NextSegmentRow />
            </Card>
            <SegmentList
              bottomInset={bottomInset}
              onOpenSegment={openActions}
            />
          </>
        )}
      </Screen>
      {overlay?.type === 'actions' && (
        <SegmentActionsSheet
          segmentId={overlay.segmentId}
          onLoad={() => setOverlay({ ...overlay, type: 'load' })}
          onEdit={openEditor}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'load' && (
        <LoadSegmentDialog
          segmentId={overlay.segmentId}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'editor' && (
        <SegmentEditorSheet segment={overlay.segment} onClose={closeOverlay} />
      )}
      {overlay?.type === 'options' && (
        <RundownOptionsSheet onClose={closeOverlay} />
      )}
    </>
  );
};
