import type { Database, Statement } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@Services/SqlDatabase/SqlDatabase';

export function createSqlJsDatabase(connection: Database): SqlDatabase {
  // The default journal is a file that sql.js emulates in JavaScript.
  connection.run('PRAGMA journal_mode = MEMORY');

  function withStatement<Result>(sql: string, operation: (statement: Statement) => Result): Result {
    const statement = connection.prepare(sql);
    try {
      return operation(statement);
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: (sql) => void connection.exec(sql),
    executeMany: (sql, parameterRows) =>
      withStatement(sql, (statement) =>
        parameterRows.forEach((parameters) => statement.run(parameters)),
      ),
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      withStatement(sql, (statement) => {
        const rows: Row[] = [];
        statement.bind(parameters);
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      }),
    runTransaction(operation) {
      connection.run('BEGIN');
      try {
        operation();
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
  };
}
