import pg from 'pg';

// Values are never written into SQL, so the number of distinct texts is fixed.
const statementNameByText = new Map();

function getStatementName(text) {
  if (!statementNameByText.has(text)) {
    statementNameByText.set(text, `statement_${statementNameByText.size}`);
  }
  return statementNameByText.get(text);
}

/**
 * Names every query that has parameters, so that PostgreSQL parses and plans it once a connection.
 * For this API's short queries, that work costs more than running them.
 */
export class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const config = Array.isArray(values) ? { name: getStatementName(text), text } : text;
    return super.query(config, values, callback);
  }
}
