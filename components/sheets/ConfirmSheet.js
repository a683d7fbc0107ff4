import { translate } from '../../i18n';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';

/** Confirms a destructive action, with the `title`, `message` and `confirm` under `catalogKey`. */
export function ConfirmSheet({ catalogKey, values, onConfirm }) {
  return (
    <Sheet
      title={translate(`${catalogKey}.title`)}
      message={translate(`${catalogKey}.message`, values)}
      footer={
        <SheetActions
          confirmLabel={translate(`${catalogKey}.confirm`)}
          onConfirm={onConfirm}
          isDestructive
        />
      }
    />
  );
}
