import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import { formatWarningSigns } from '../../utils/labels';
import { Notice } from '../common/Notice';
import { Sheet } from '../sheets/Sheet';

/** The professional-care banner, for the result of `getCareWarning`. */
export function CareBanner({ careWarning: { isUrgent, warningSigns, reason } }) {
  const title = translate(isUrgent ? 'care.urgentTitle' : 'care.title');
  useAnnouncement(title);
  return (
    <Notice
      testID="care-banner"
      tone="severe"
      icon={isUrgent ? 'warning' : 'alert-circle'}
      isFilled={isUrgent}
      title={title}
      messages={[
        isUrgent && translate('care.urgentMessage'),
        warningSigns.length > 0 &&
          translate('care.reportedSigns', {
            signs: formatWarningSigns(warningSigns).toLowerCase(),
          }),
        reason,
      ]}
    />
  );
}

export function CareWarningSheet({ careWarning }) {
  return (
    <Sheet title={translate('care.sheetTitle')}>
      <CareBanner careWarning={careWarning} />
    </Sheet>
  );
}
