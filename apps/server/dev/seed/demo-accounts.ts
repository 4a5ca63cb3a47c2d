export const DEMO_PASSWORD = 'demo-password';

export const DEMO_ACCOUNTS = {
  alex: {
    login: 'alex@example.com',
    displayName: 'Alex Rivera',
    username: 'alexrivera',
    phone: '+12025550101',
  },
  maya: { login: 'maya@example.com', displayName: 'Maya Chen', username: 'mayachen', phone: '+12025550102' },
  leo: {
    login: 'leo@example.com',
    displayName: 'Leo Martins',
    username: 'leomartins',
    phone: '+12025550103',
  },
  irina: {
    login: 'irina@example.com',
    displayName: 'Irina Volkova',
    username: 'irinavolkova',
    phone: '+12025550104',
  },
  sam: { login: 'sam@example.com', displayName: 'Sam Okafor', username: 'samokafor', phone: '+12025550105' },
};

export type DemoUser = keyof typeof DEMO_ACCOUNTS;
