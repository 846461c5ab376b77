import { join } from 'node:path';
import { Eta } from 'eta';

const eta = new Eta({ views: join(import.meta.dirname, '..'), cache: true });

/** Renders the template at `path`, relative to `src/`. `<%= %>` escapes HTML. */
export function renderTemplate(path: string, data: object): string {
  return eta.render(path, data);
}
