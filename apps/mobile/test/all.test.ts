import { listTestFiles, loadTestFiles, selectFilesOfPreset } from './support/load-tests';

loadTestFiles(listTestFiles('acceptance'));
loadTestFiles(selectFilesOfPreset([...listTestFiles('rules'), ...listTestFiles('screens')]));
