// Records have camelCase fields and tables have the same names in snake_case.

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

interface ColumnMapping<Row> {
  /** `tasks.client_name AS "clientName", …` */
  selectList: string;
  /** `"client_name", …` */
  nameList: string;
  /** `"client_name" = excluded."client_name", …` for every column except id. */
  upsertList: string;
  /** A JSON array with column names as keys, for json_populate_recordset. */
  serializeRows(rows: Row[]): string;
}

export function mapColumns<Row>(
  tableName: string,
  fieldNames: readonly (keyof Row & string)[],
): ColumnMapping<Row> {
  const columns = fieldNames.map((field) => ({ field, name: getColumnName(field) }));
  return {
    selectList: columns.map(({ field, name }) => `${tableName}.${name} AS "${field}"`).join(', '),
    nameList: columns.map(({ name }) => `"${name}"`).join(', '),
    upsertList: columns
      .filter(({ name }) => name !== 'id')
      .map(({ name }) => `"${name}" = excluded."${name}"`)
      .join(', '),
    serializeRows: (rows) =>
      JSON.stringify(
        rows.map((row) => Object.fromEntries(columns.map(({ field, name }) => [name, row[field]]))),
      ),
  };
}
