/**
 * Takes up to `pageSize + 1` rows in descending `sequenceNumber`. The extra row shows that another
 * page exists. `nextCursor` stays valid when its row is deleted.
 */
export function splitPage<Row extends { sequenceNumber: string }>(rows: Row[], pageSize: number) {
  const pageRows = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? Number(pageRows.at(-1)?.sequenceNumber) : null;
  return { pageRows, nextCursor };
}
