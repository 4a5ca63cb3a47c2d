import { EVERYONE } from '../policies';

export const healthRows = [
  { endpoint: { method: 'GET', url: '/health' }, policy: EVERYONE },
  { endpoint: { method: 'GET', url: '/ready' }, policy: EVERYONE },
];
