import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { REMINDER_INTERVALS, getUpcomingOccurrences, isBumpDue } from '../../domain/reminders';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNow } from '../../hooks/useNow';
import { translate } from '../../i18n';
import { formatShortDate } from '../../utils/dateFormat';
import { playSelectionHaptic } from '../../utils/haptics';
import { joinCaption } from '../../utils/labels';
import { ListRow, OptionRow } from '../common/ListRow';
import { PermissionDeniedState } from '../common/PermissionDeniedState';
import { Sheet, SheetRows } from '../sheets/Sheet';

const getIntervalLabel = (interval) => translate(`reminders.intervals.${interval ?? 'off'}`);

function describeSchedule(bump, hasPermission, now) {
  if (!bump.reminderInterval) return null;
  if (!hasPermission) return translate('permissions.notifications.title');
  if (isBumpDue(bump, now)) return translate('reminders.due');
  const [nextDate] = getUpcomingOccurrences(bump, now);
  return translate('reminders.next', { date: formatShortDate(nextDate, now) });
}

export function ReminderRow({ bump }) {
  const { reminders } = useServices();
  const sheet = useSheet();
  const now = useNow();
  const { data: hasPermission = true } = useLocalQuery(
    ['notificationPermission'],
    reminders.hasPermission,
  );
  return (
    <ListRow
      icon="notifications-outline"
      title={translate('reminders.title')}
      subtitle={joinCaption(
        getIntervalLabel(bump.reminderInterval),
        describeSchedule(bump, hasPermission, now),
      )}
      onPress={() => sheet.open(<ReminderSheet bump={bump} />)}
    />
  );
}

function ReminderSheet({ bump }) {
  const { reminders } = useServices();
  const sheet = useSheet();
  const [isDenied, setIsDenied] = useState(false);
  const [selectInterval] = useAction(async (interval) => {
    playSelectionHaptic();
    if (await reminders.setReminderInterval(bump.id, interval)) sheet.close();
    else setIsDenied(true);
  });

  return (
    <Sheet
      title={translate('reminders.title')}
      message={!isDenied && translate('reminders.message')}
    >
      {isDenied ? (
        <PermissionDeniedState permission="notifications" />
      ) : (
        <SheetRows role="radiogroup">
          {[null, ...REMINDER_INTERVALS].map((interval) => (
            <OptionRow
              key={String(interval)}
              title={getIntervalLabel(interval)}
              isSelected={interval === bump.reminderInterval}
              onPress={() => selectInterval(interval)}
            />
          ))}
        </SheetRows>
      )}
    </Sheet>
  );
}
