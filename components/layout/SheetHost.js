import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useSheet, useSheetState } from '../../contexts/SheetContext';
import { Column } from '../common/Flex';

/** Draws the open sheet over `children`, which screen readers then skip. */
export function SheetHost({ children }) {
  const { element } = useSheetState();
  const { close } = useSheet();
  const pathname = usePathname();
  const { isSubscriber } = useEntitlement();

  // A sheet belongs to the screen that opened it, and can hold content that a lapse locks.
  useEffect(close, [close, pathname, isSubscriber]);

  return (
    <>
      <Column isFlexible aria-hidden={Boolean(element)} collapsable={false}>
        {children}
      </Column>
      {element}
    </>
  );
}
