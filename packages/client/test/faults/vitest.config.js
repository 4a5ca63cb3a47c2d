import { defineConfig } from 'vitest/config';

const summaryReporter = {
  onTestRunEnd(testModules, unhandledErrors) {
    const tests = testModules.flatMap((testModule) => [...testModule.children.allTests()]);
    const passedCount = tests.filter((test) => test.result().state === 'passed').length;
    const errors = [...unhandledErrors, ...testModules.flatMap((testModule) => testModule.errors())];
    console.log(`${passedCount} passed, ${tests.length - passedCount + errors.length} failed`);
  },
};

export default defineConfig({
  test: {
    include: ['packages/client/test/faults/*.faults.ts'],
    reporters: ['verbose', summaryReporter],
    disableConsoleIntercept: true,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
