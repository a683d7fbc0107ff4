import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { NOTE_MAX_LENGTH } from '../../domain/scanStatus';
import { translate } from '../../i18n';
import { TextField } from '../common/TextField';
import { Sheet } from '../sheets/Sheet';
import { SheetActions } from '../sheets/SheetActions';

export function NoteSheet({ scan }) {
  const { scanEditor } = useServices();
  const [note, setNote] = useState(scan.note);
  return (
    <Sheet
      title={translate('note.edit')}
      isDismissible={note === scan.note}
      footer={<SheetActions onConfirm={() => scanEditor.setNote(scan.id, note)} />}
    >
      <TextField
        label={translate('note.label')}
        placeholder={translate('note.placeholder')}
        value={note}
        onChangeText={setNote}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        autoFocus
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 132, textAlignVertical: 'top' },
});
