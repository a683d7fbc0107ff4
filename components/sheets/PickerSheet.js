import { FlatList, StyleSheet } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { useAction } from '../../hooks/useAction';
import { playSelectionHaptic } from '../../utils/haptics';
import { SPACING } from '../../utils/theme';
import { OptionRow } from '../common/ListRow';
import { Sheet } from './Sheet';

/**
 * A single choice from a list of any length. `getRowProps(item)` returns the props of an OptionRow.
 * Other props go to the list.
 */
export function PickerSheet({ title, items, selectedId, getRowProps, onSelect, ...listProps }) {
  const sheet = useSheet();
  const [select] = useAction(async (item) => {
    playSelectionHaptic();
    await onSelect(item);
    sheet.close();
  });

  const list = (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <OptionRow
          isSelected={item.id === selectedId}
          onPress={() => select(item)}
          {...getRowProps(item)}
        />
      )}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
  return <Sheet title={title} list={list} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
