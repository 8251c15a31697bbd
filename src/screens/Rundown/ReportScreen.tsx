import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Share from 'lucide-react-native/icons/share';
import { FlatList } from 'react-native';
import {
  Button,
  EmptyState,
  LoadingState,
  Screen,
  showToast,
} from '../../components/Common';
import { ReportRowView } from '../../components/Rundown/ReportRowView';
import { ReportSummary } from '../../components/Rundown/ReportSummary';
import { useRundown } from '../../components/Rundown/useRundown';
import { createReport } from '../../domain/rundown/report';
import {
  formatReportCsv,
  formatReportFileName,
} from '../../domain/rundown/reportCsv';
import { getSchedule } from '../../domain/rundown/schedule';
import { getSessionTitle } from '../../domain/session/labels';
import { getDeviceClockFormat } from '../../domain/timer/deviceClockFormat';
import { formatTimeOfDay } from '../../domain/timer/format';
import { getNextSecondBoundary } from '../../domain/timer/readTimer';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { useStyles } from '../../hooks/useStyles';
import { useTimedReading } from '../../hooks/useTimedReading';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from './ReportScreen.styles';

export const ReportScreen = ({ navigation }: ScreenProps<'Report'>) => {
  const styles = useStyles(createStyles);
  const { sharing } = useServices();
  const { rundown, progress } = useRundown();
  const timer = useSessionState(state => state.timer);
  const session = useSessionState(state => state.session);
  const isLive = progress.currentSegmentId !== null;
  const { now } = useTimedReading(time => ({
    now: time,
    nextChangeAt:
      isLive && time !== null ? getNextSecondBoundary(time, 0) : null,
  }));
  const headerProps = {
    title: 'Report',
    subtitle: getSessionTitle(session),
    onBack: navigation.goBack,
  };

  if (now === null) {
    return (
      <Screen {...headerProps}>
        <LoadingState message="Connecting to the session" />
      </Screen>
    );
  }
  const report = createReport({ rundown, progress }, now);
  const firstRun = report.rows.find(row => row.run)?.run;
  if (!firstRun) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon={ChartNoAxesColumn}
          title="No times yet"
          message="Start a segment, and its planned and actual time appear here."
          action={{ label: 'Back to the show', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const clockFormat = getDeviceClockFormat(firstRun.startedAt);
  const shareReport = async () => {
    const { utcOffsetMinutes } = clockFormat;
    try {
      await sharing.shareCsvFile(
        formatReportFileName(
          session.name,
          firstRun.startedAt,
          utcOffsetMinutes,
        ),
        formatReportCsv(report, utcOffsetMinutes),
      );
    } catch {
      showToast({
        tone: 'error',
        message: 'The report couldn’t be shared. Try again.',
      });
    }
  };

  return (
    <Screen
      {...headerProps}
      circle={false}
      scroll={false}
      footer={
        <Button
          label="Share as CSV"
          icon={Share}
          onPress={() => void shareReport()}
        />
      }
    >
      <FlatList
        data={report.rows}
        ListHeaderComponent={
          <ReportSummary
            report={report}
            schedule={getSchedule({ rundown, progress, timer }, now)}
          />
        }
        ListHeaderComponentStyle={styles.summary}
        renderItem={({ item: { run, ...row } }) => (
          <ReportRowView
            {...row}
            isRunning={run?.endedAt === null}
            startText={run && formatTimeOfDay(run.startedAt, clockFormat)}
          />
        )}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
};
