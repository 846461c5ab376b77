import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { TestBackend } from './test-backend.ts';

/** Runs one backend with an empty database for the calling test file. The clock and SMTP reset after each test. */
export function setUpTestApi(): TestBackend {
  const backend = new TestBackend();
  beforeAll(() => backend.start(inject('backendTemplate')));
  afterEach(() => {
    backend.setClock(new Date());
    backend.smtp.fault = null;
  });
  afterAll(() => backend.stop());
  return backend;
}
