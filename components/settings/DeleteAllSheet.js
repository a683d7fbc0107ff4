import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { translate } from '../../i18n';
import { TextField } from '../common/TextField';
import { Sheet } from '../sheets/Sheet';
import { SheetActions } from '../sheets/SheetActions';

export function DeleteAllSheet() {
  const { dataEraser } = useServices();
  const toast = useToast();
  const [typedText, setTypedText] = useState('');
  const keyword = translate('deleteAll.keyword');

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
      <TextField
        label={translate('deleteAll.field', { keyword })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
