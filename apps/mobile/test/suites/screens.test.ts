import { loadTestDirectory } from '../support/load-tests';

loadTestDirectory('rules');
loadTestDirectory('screens');
