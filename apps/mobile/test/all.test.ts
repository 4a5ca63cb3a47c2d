import { listTestFiles, loadRoutes, loadTestFiles, selectFilesOfPreset } from './support/load-tests';

loadRoutes();
loadTestFiles(selectFilesOfPreset(['acceptance', 'rules', 'screens'].flatMap(listTestFiles)));

// React captures a stack trace for each element. The limit drops only after every module has loaded, because
// jest-expo finds the mock of a native module through the stack. For a stack trace, run the failing file alone.
Error.stackTraceLimit = 0;
