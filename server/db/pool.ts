import { Pool, type QueryResult, type QueryResultRow } from 'pg';
import { Refused } from '../refusal';

export const DATABASE_TIMEOUT_MS = 3_000;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // The pool replaces a broken idle connection, but with no listener its error ends the process.
  return pool.on('error', () => {});
}

/** Refuses as `unavailable` while the database is away. */
export async function query<Row extends QueryResultRow>(
  pool: Pool,
  text: string,
  values: unknown[] = [],
): Promise<QueryResult<Row>> {
  try {
    return await pool.query<Row>(text, values);
  } catch (error) {
    const { code = 'no answer' } = error as { code?: string };
    console.error(`A database query failed: ${code}`);
    throw new Refused('unavailable');
  }
}
