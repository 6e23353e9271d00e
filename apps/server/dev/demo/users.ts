export const DEMO_EMAIL = 'demo@example.com';

export const DEMO_USERS = {
  demo: { email: DEMO_EMAIL, displayName: 'Ana' },
  bruno: { email: 'bruno@example.com', displayName: 'Bruno' },
  marta: { email: 'marta@example.com', displayName: 'Marta' },
  sam: { email: 'sam@example.com', displayName: 'Sam' },
  joao: { email: 'joao@example.com', displayName: 'João' },
};

export type DemoUserName = keyof typeof DEMO_USERS;
