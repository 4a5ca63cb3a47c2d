import { loadTestDirectory } from '../support/load-tests';

loadTestDirectory('acceptance');
