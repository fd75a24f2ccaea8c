/** Compares with `===`, and ignores the other fields of `row`. */
export function hasFieldValues<Row extends object>(row: Row, fields: Partial<Row>): boolean {
  return Object.entries(fields).every(([name, value]) => row[name as keyof Row] === value);
}
