export const SAMPLE_PASSWORD = 'sample-password';

export const SAMPLE_ACCOUNTS = {
  skipper: { displayName: 'Sample Skipper', email: 'skipper@example.com' },
  crew: { displayName: 'Sample Crew', email: 'crew@example.com' },
};
