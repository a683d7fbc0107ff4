import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { translate } from '../../i18n';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';
import { Sheet } from '../sheets/Sheet';
import { SheetActions } from '../sheets/SheetActions';

export function DeleteAllSheet() {
  const { dataEraser } = useServices();
  const toast = useToast();
  const [typedText, setTypedText] = useState('');
  const keyword = translate('deleteAll.keyword');
  const fieldLabel = translate('deleteAll.field', { keyword });

  async function deleteAllData() {
    await dataEraser.deleteAllData();
    toast.showSuccess(translate('deleteAll.done'));
  }

  return (
    <Sheet
      title={translate('deleteAll.title')}
      message={translate('deleteAll.message')}
      footer={
        <SheetActions
          confirmLabel={translate('common.delete')}
          isDestructive
          isDisabled={typedText.trim() !== keyword}
          onConfirm={deleteAllData}
        />
      }
    >
      <AppText variant="calloutStrong" aria-hidden>
        {fieldLabel}
      </AppText>
      <TextField
        label={fieldLabel}
        placeholder=""
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
