import type { SqliteAdapter, SqlValue } from '@realtor/mobile/src/adapters/sqlite.ts';
import { createSerialDatabase } from '@realtor/mobile/test/fakes/serial-database.ts';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

/** sql.js, saved to a file of the origin's private file system after each commit. */
export function createPreviewSqlite(): SqliteAdapter {
  const engine = initSqlJs({ locateFile: () => wasmUrl });
  return {
    openDatabase: async (name) => {
      const directory = await navigator.storage.getDirectory();
      const fileHandle = await directory.getFileHandle(name, { create: true });
      const database = new (await engine).Database(await (await fileHandle.getFile()).bytes());
      return createSerialDatabase({
        execute: (statement, parameters) => readRows(database, statement, parameters),
        persist: async () => {
          const writable = await fileHandle.createWritable();
          await writable.write(new Uint8Array(database.export()));
          await writable.close();
        },
      });
    },
    deleteDatabase: async (name) => (await navigator.storage.getDirectory()).removeEntry(name),
  };
}

function readRows(database: Database, statement: string, parameters: SqlValue[]): unknown[] {
  const [result] = database.exec(statement, parameters);
  return (
    result?.values.map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
    ) ?? []
  );
}
