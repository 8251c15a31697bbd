import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import Monitor from 'lucide-react-native/icons/monitor';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { getSessionTitle, ROLE_LABELS } from '../../domain/session/labels';
import { MINUTE_MS } from '../../domain/time';
import type { RecentSession } from '../../redux/slices/recentSessionsSlice';
import { IconButton, ListRow } from '../Common';

dayjs.extend(relativeTime);

const formatLastUsed = (lastUsed: number, now: number) =>
  now - lastUsed < MINUTE_MS ? 'Just now' : dayjs(lastUsed).from(now);

type RecentSessionRowProps = {
  session: RecentSession;
  now: number;
  isLive: boolean;
  onOpen(): void;
  /** Shows a Remove button in place of the chevron. */
  onRemove?(): void;
};

export const RecentSessionRow = ({
  session,
  now,
  isLive,
  onOpen,
  onRemove,
}: RecentSessionRowProps) => {
  const title = getSessionTitle(session);
  const lastUsed = isLive ? 'Live now' : formatLastUsed(session.lastUsed, now);

  return (
    <ListRow
      icon={session.role === 'controller' ? SlidersHorizontal : Monitor}
      title={title}
      subtitle={`${session.code} · ${ROLE_LABELS[session.role]} · ${lastUsed}`}
      onPress={onOpen}
      trailing={
        onRemove && (
          <IconButton
            icon={Trash}
            label={`Remove ${title}`}
            variant="tertiary"
            onPress={onRemove}
          />
        )
      }
    />
  );
};
