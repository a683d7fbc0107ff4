import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSheet, useSheetState } from '../../contexts/SheetContext';
import { Column } from '../common/Flex';

/** Draws the open sheet over `children`, which screen readers then skip. */
export function SheetHost({ children }) {
  const { element } = useSheetState();
  const { close } = useSheet();
  const pathname = usePathname();

  // A sheet belongs to the screen that opened it.
  useEffect(close, [close, pathname]);

  return (
    <>
      <Column isFlexible aria-hidden={Boolean(element)} collapsable={false}>
        {children}
      </Column>
      {element}
    </>
  );
}
