import { seedEmptyDatabase } from '../dev/demo/seed-database.ts';
import { type BackendTemplate, createEmptyTemplate } from './backend-template.ts';

export async function createDemoTemplate(): Promise<BackendTemplate> {
  const template = await createEmptyTemplate();
  await seedEmptyDatabase(template.databaseUrl, template.mediaDirectory);
  return template;
}
