import { useCallback, useMemo, useState } from 'react';

import { applyRowEdits, type PreviewRow, type RowEdit } from './previewRows';
import { useCustomKitIds } from './useCustomKitIds';
import type { ColumnMap } from '../parsing/keywords';
import type { SongList } from '../parsing/parseSongList';
import type { Table } from '../parsing/parseTable';
import { parseTableRows } from '../parsing/parseTableRows';

interface PreviewRows {
  rows: PreviewRow[];
  table: Table | null;
  hasEdits: boolean;
  editRow: (index: number, edit: RowEdit) => void;
  changeColumns: (columns: ColumnMap) => void;
}

export function usePreviewRows(initialList: SongList, maxSelectedCount: number): PreviewRows {
  const customKitIds = useCustomKitIds();
  const [songList, setSongList] = useState(initialList);
  const [edits, setEdits] = useState<ReadonlyMap<number, RowEdit>>(new Map());
  const rows = useMemo(
    () => applyRowEdits(songList.rows, edits, maxSelectedCount),
    [songList, edits, maxSelectedCount],
  );

  const editRow = useCallback((index: number, edit: RowEdit) => {
    setEdits((current) => new Map(current).set(index, { ...current.get(index), ...edit }));
  }, []);

  function changeColumns(columns: ColumnMap): void {
    if (!songList.table) return;
    const table = { ...songList.table, columns };
    setSongList({ ...songList, table });
    void parseTableRows(table, customKitIds).then((parsedRows) =>
      setSongList((current) =>
        current.table === table ? { ...current, rows: parsedRows } : current,
      ),
    );
  }

  return { rows, table: songList.table, hasEdits: edits.size > 0, editRow, changeColumns };
}
