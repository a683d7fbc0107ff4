import { useSheet } from '../../contexts/SheetContext';
import { ListRow } from '../common/ListRow';
import { Sheet, SheetRows } from './Sheet';

/** A menu of `items`, each `{title, icon, tone?, onPress}`. Falsy items are skipped. */
export function MenuSheet({ title, items }) {
  const sheet = useSheet();
  return (
    <Sheet title={title}>
      <SheetRows>
        {items.filter(Boolean).map(({ onPress, ...item }) => (
          <ListRow
            key={item.title}
            trailing={null}
            onPress={() => {
              sheet.close();
              onPress();
            }}
            {...item}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
