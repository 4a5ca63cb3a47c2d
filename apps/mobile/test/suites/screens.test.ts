import { listTestFiles, loadTestFiles, selectFilesOfPreset } from '../support/load-tests';

loadTestFiles(selectFilesOfPreset([...listTestFiles('rules'), ...listTestFiles('screens')]));
