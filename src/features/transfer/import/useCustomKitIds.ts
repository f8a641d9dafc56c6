import { useShallow } from 'zustand/react/shallow';

import { useLibraryState } from '@/shared/library/libraryStore';

export function useCustomKitIds(): string[] {
  return useLibraryState(useShallow(({ customKits }) => customKits.map(({ id }) => id)));
}
