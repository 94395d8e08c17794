export const DEMO_PASSWORD = 'barazda-demo';

export const DEMO_ACCOUNTS = {
  owner: { email: 'owner@example.com', displayName: 'Demo owner' },
  member: { email: 'member@example.com', displayName: 'Demo member' },
  viewer: { email: 'viewer@example.com', displayName: 'Demo viewer' },
};
