import type { ParseKeys } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { createStoreContext, type ReadonlyStore } from '../store/createStoreContext';

/** A short message to the user, shown as a toast. */
export interface Notice {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
  isError?: boolean;
  action?: { labelKey: ParseKeys; onPress: () => void };
}

export type ShowNotice = (notice: Notice) => void;

interface NoticeState {
  notice: Notice | null;
}

export interface NoticeStore extends ReadonlyStore<NoticeState> {
  showNotice: ShowNotice;
  dismissNotice: () => void;
}

export function createNoticeStore(): NoticeStore {
  const store = createStore<NoticeState>(() => ({ notice: null }));
  return {
    ...store,
    showNotice: (notice) => store.setState({ notice }),
    dismissNotice: () => store.setState({ notice: null }),
  };
}

export const [NoticesContext, useNotices, useNoticeState] =
  createStoreContext<NoticeStore>('Notices');
