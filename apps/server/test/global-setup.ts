import type { TestProject } from 'vitest/node';
import { type BackendTemplate, createEmptyTemplate, deleteTemplate } from './backend-template.ts';

declare module 'vitest' {
  interface ProvidedContext {
    backendTemplate: BackendTemplate;
  }
}

export default async function setUpTemplate(project: TestProject): Promise<() => Promise<void>> {
  const template = await createEmptyTemplate();
  project.provide('backendTemplate', template);
  return () => deleteTemplate(template);
}
