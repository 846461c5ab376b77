import { type } from 'arktype';
import { normalizeFilter, type PropertyFilter, propertyFilterSchema, RANGE_NAMES } from './filter.ts';

type UrlParams = Record<string, string | string[] | undefined>;

/** Spells `filter` as parameters of an app URL. Lists are comma-separated. */
export function formatFilterParams(filter: PropertyFilter): Record<string, string> {
  const entries = Object.entries(normalizeFilter(filter));
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

function parseNumberList(param: UrlParams[string]): number[] | undefined {
  return param ? String(param).split(',').map(Number) : undefined;
}

/** Reads the filter from the parameters of an app URL, ignoring other parameters. Returns null if it is invalid. */
export function parseFilterParams(params: UrlParams): PropertyFilter | null {
  const boundNames = RANGE_NAMES.flatMap((name) => [`${name}Min`, `${name}Max`]);
  const entries = [
    ['dealType', params.dealType],
    ['type', params.type],
    ['districtIds', parseNumberList(params.districtIds)],
    ['rooms', parseNumberList(params.rooms)],
    ['newBuildOnly', params.newBuildOnly === 'true'],
    ...boundNames.map((name) => [name, params[name] ? Number(params[name]) : undefined]),
  ];
  const filter = propertyFilterSchema(Object.fromEntries(entries.filter(([, value]) => value !== undefined)));
  return filter instanceof type.errors ? null : normalizeFilter(filter);
}
