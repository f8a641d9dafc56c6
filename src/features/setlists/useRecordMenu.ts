import { useCallback, useState } from 'react';

/** An open menu: its action sheet, or the `Step` that one of its actions led to. */
export interface RecordMenu<Item, Step extends string> {
  /** The record as it was when the menu opened. */
  record: Item;
  step: Step | 'actions';
  showStep: (step: Step) => void;
  closeMenu: () => void;
}

/** Holds the state of one menu for a whole screen, so that it outlives a virtualised row. */
export function useRecordMenu<Item, Step extends string>(): [
  menu: RecordMenu<Item, Step> | null,
  openMenu: (record: Item) => void,
] {
  const [state, setState] = useState<{ record: Item; step: Step | 'actions' } | null>(null);
  const openMenu = useCallback((record: Item) => setState({ record, step: 'actions' }), []);
  const menu = state && {
    ...state,
    showStep: (step: Step) => setState({ ...state, step }),
    closeMenu: () => setState(null),
  };
  return [menu, openMenu];
}
