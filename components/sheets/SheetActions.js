import { useSheet } from '../../contexts/SheetContext';
import { useAction } from '../../hooks/useAction';
import { translate } from '../../i18n';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics';
import { ButtonRow } from '../common/Button';

/** "Cancel" and a confirming button. The sheet closes after `onConfirm`, and stays if it fails. */
export function SheetActions({ confirmLabel, onConfirm, isDestructive, isDisabled }) {
  const sheet = useSheet();
  const [confirm, isConfirming] = useAction(async () => {
    await onConfirm();
    if (isDestructive) playWarningHaptic();
    else playSuccessHaptic();
    sheet.close();
  });

  return (
    <ButtonRow
      buttons={[
        { label: translate('common.cancel'), variant: 'neutral', onPress: sheet.close },
        {
          label: confirmLabel ?? translate('common.save'),
          variant: isDestructive ? 'destructive' : 'filled',
          disabled: isDisabled,
          isLoading: isConfirming,
          onPress: confirm,
        },
      ]}
    />
  );
}
