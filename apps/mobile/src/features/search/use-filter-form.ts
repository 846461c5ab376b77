import {
  type PropertyFilter,
  propertyFilterSchema,
  RANGE_NAMES,
  type RangeName,
  removeInapplicableFields,
} from '@realtor/domain/search/filter';
import { type } from 'arktype';
import { useMemo, useState } from 'react';

export const DEFAULT_FILTER: PropertyFilter = { dealType: 'sale', type: 'flat' };

type RangeErrorCode = 'range_reversed' | 'bound_too_large';

export interface FilterForm {
  /** Includes fields that the chosen property type hides, so that switching back restores them. */
  values: PropertyFilter;
  /** What to search for, or null while a range is invalid. */
  filter: PropertyFilter | null;
  errorCodes: Partial<Record<RangeName, RangeErrorCode>>;
  update: (changes: PropertyFilter) => void;
  reset: () => void;
}

/** Only typed bounds can be invalid; every other field is picked from a list. */
function validateFilter(values: PropertyFilter): Pick<FilterForm, 'filter' | 'errorCodes'> {
  const result = propertyFilterSchema(removeInapplicableFields(values));
  if (!(result instanceof type.errors)) {
    return { filter: result, errorCodes: {} };
  }
  const errorCodes: FilterForm['errorCodes'] = {};
  for (const name of RANGE_NAMES) {
    const issue = result.issues.find(({ path }) => path.join('.').startsWith(name));
    errorCodes[name] = issue && (issue.message === 'range_reversed' ? 'range_reversed' : 'bound_too_large');
  }
  return { filter: null, errorCodes };
}

export function useFilterForm(initialFilter: PropertyFilter): FilterForm {
  const [values, setValues] = useState(initialFilter);
  const validation = useMemo(() => validateFilter(values), [values]);
  return {
    values,
    ...validation,
    update: (changes) => setValues((current) => ({ ...current, ...changes })),
    reset: () => setValues(DEFAULT_FILTER),
  };
}
