import { useSessionState } from '../../hooks/useSessionState';
import { Divider } from '../Common';
import { NextSegmentRow } from './NextSegmentRow';

/** The last children of the timer card. Renders nothing with no rundown. */
export const SegmentControls = () => {
  const hasRundown = useSessionState(
    state => state.rundown.segments.length > 0,
  );
  return (
    hasRundown && (
      <>
        <Divider />
        <NextSegmentRow />
      </>
    )
  );
};
