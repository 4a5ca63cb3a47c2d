import { listTestFiles, loadTestFiles } from './support/load-tests';

loadTestFiles(listTestFiles('acceptance'));
