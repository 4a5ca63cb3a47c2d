import { format } from 'node:util';

/** Fails each test that calls console.error. A test that expects such a call replaces console.error with a spy. */
export function failOnConsoleError() {
  const errors: Error[] = [];
  console.error = (...values) => errors.push(new Error(`unexpected console.error: ${format(...values)}`));
  afterEach(() => {
    const [firstError] = errors.splice(0);
    if (firstError) throw firstError;
  });
}
