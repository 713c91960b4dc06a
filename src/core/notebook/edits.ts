import type { Records, TableName } from "./records";

/** One record written whole, or removed when `record` is null. */
export type Edit<Name extends TableName = TableName> = {
  [Table in Name]: { table: Table; id: string; record: Records[Table] | null };
}[Name];

export function put<Name extends TableName>(table: Name, record: Records[Name]): Edit<Name> {
  return { table, id: record.id, record };
}

export function drop<Name extends TableName>(table: Name, id: string): Edit<Name> {
  return { table, id, record: null };
}

export function editKey(edit: Edit): string {
  return `${edit.table}/${edit.id}`;
}
