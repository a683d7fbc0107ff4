import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { translate } from '../../i18n';
import { OptionRow } from '../common/ListRow';
import { Sheet, SheetRows } from './Sheet';
import { SheetActions } from './SheetActions';

const REASONS = ['inaccurate', 'unsafe', 'offensive', 'other'];

/** @param {{contentType: 'analysis' | 'chat_message'}} props */
export function ReportSheet({ contentType }) {
  const { apiClient } = useServices();
  const toast = useToast();
  const [reason, setReason] = useState(null);

  async function sendReport() {
    await apiClient.reportContent({ contentType, reason });
    toast.showSuccess(translate('contentReport.sent'));
  }

  return (
    <Sheet
      title={translate(`contentReport.titles.${contentType}`)}
      message={translate('contentReport.message')}
      footer={
        <SheetActions
          confirmLabel={translate('contentReport.send')}
          isDisabled={!reason}
          onConfirm={sendReport}
        />
      }
    >
      <SheetRows role="radiogroup">
        {REASONS.map((value) => (
          <OptionRow
            key={value}
            title={translate(`contentReport.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
