import type { Type } from 'arktype';

/** The contract from which server validation, client types and the OpenAPI document derive. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment takes the input field of that name. */
  path: string;
  summary: string;
  /** Path fields, plus the query string for GET or the JSON body for other methods. */
  input: Type;
  output: Type;
}

/** The input as a client sends it. */
export type RawInput<E extends Endpoint> = E['input']['inferIn'];

/** The input after validation, with defaults and canonical forms applied. */
export type ParsedInput<E extends Endpoint> = E['input']['infer'];

export type Output<E extends Endpoint> = E['output']['infer'];

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

export function getPathParameterNames(path: string): string[] {
  return (path.match(PATH_PARAMETER_PATTERN) ?? []).map((segment) => segment.slice(1));
}

/** Fills the parameters of `pathPattern` from `input`, and returns the remaining defined fields. */
export function splitInput(
  pathPattern: string,
  input: object,
): { path: string; fields: Record<string, unknown> } {
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = pathPattern.replace(PATH_PARAMETER_PATTERN, (_segment, name: string) => {
    const value = fields.get(name);
    fields.delete(name);
    return encodeURIComponent(String(value));
  });
  return { path, fields: Object.fromEntries(fields) };
}
