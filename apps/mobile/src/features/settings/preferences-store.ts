import { type } from 'arktype';
import { action, makeObservable, observableRef } from 'mobx';
import { createContext } from 'react';
import type { SqliteDatabase } from '../../adapters/sqlite.ts';
import { readValue, writeValue } from '../../offline/key-values.ts';
import { useRequiredContext } from '../../required-context.ts';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = type({
  language: "'system' | 'en' | 'ru' = 'system'",
  appearance: "'system' | 'light' | 'dark' = 'system'",
  identifiesStaff: 'boolean = false',
  identifiesClients: 'boolean = false',
});
export type Preferences = typeof preferencesSchema.infer;

/** Settings of the phone rather than of a user, so the sign-in screen follows them too. */
export class PreferencesStore {
  values: Preferences;
  readonly #database: SqliteDatabase;

  constructor(database: SqliteDatabase, values: Preferences) {
    this.#database = database;
    this.values = values;
    makeObservable(this, { values: observableRef, update: action });
  }

  update(changes: Partial<Preferences>): Promise<void> {
    this.values = { ...this.values, ...changes };
    return writeValue(this.#database, PREFERENCES_KEY, this.values);
  }
}

export async function loadPreferences(database: SqliteDatabase): Promise<PreferencesStore> {
  const storedValues = await readValue(database, PREFERENCES_KEY, preferencesSchema);
  return new PreferencesStore(database, storedValues ?? preferencesSchema.assert({}));
}

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferences(): PreferencesStore {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
