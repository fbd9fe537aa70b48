export const EMULATOR_HOST = '127.0.0.1';

/** The `demo-` prefix makes the Firebase CLI refuse every service that is not emulated. */
export const DEMO_OPTIONS = { projectId: 'demo-roomchoir', apiKey: 'demo-api-key' };

export const TEST_LOGIN = { email: 'demo@roomchoir.test', password: 'roomchoir-demo' };
