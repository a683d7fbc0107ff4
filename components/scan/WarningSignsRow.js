import { useState } from 'react';
import { useSheet } from '../../contexts/SheetContext';
import { WARNING_SIGNS } from '../../domain/careWarning';
import { translate } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatWarningSigns } from '../../utils/labels';
import { ListRow, OptionRow } from '../common/ListRow';
import { Sheet, SheetRows } from '../sheets/Sheet';
import { SheetActions } from '../sheets/SheetActions';

/** The optional check for what a photo cannot show. */
export function WarningSignsRow({ warningSigns, onChange }) {
  const sheet = useSheet();
  return (
    <ListRow
      icon="pulse-outline"
      title={translate('warningSigns.title')}
      subtitle={formatWarningSigns(warningSigns) || translate('warningSigns.hint')}
      onPress={() =>
        sheet.open(<WarningSignsSheet initialSigns={warningSigns} onSave={onChange} />)
      }
    />
  );
}

function WarningSignsSheet({ initialSigns, onSave }) {
  const [selectedSigns, setSelectedSigns] = useState(initialSigns);

  function toggleSign(toggledSign) {
    playSelectionHaptic();
    const isSelectedAfterToggle = (sign) =>
      sign === toggledSign ? !selectedSigns.includes(sign) : selectedSigns.includes(sign);
    setSelectedSigns(WARNING_SIGNS.filter(isSelectedAfterToggle));
  }

  return (
    <Sheet
      title={translate('warningSigns.title')}
      message={translate('warningSigns.message')}
      isDismissible={selectedSigns === initialSigns}
      footer={<SheetActions onConfirm={() => onSave(selectedSigns)} />}
    >
      <SheetRows>
        {WARNING_SIGNS.map((sign) => (
          <OptionRow
            key={sign}
            role="checkbox"
            title={translate(`warningSigns.names.${sign}`)}
            isSelected={selectedSigns.includes(sign)}
            onPress={() => toggleSign(sign)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
