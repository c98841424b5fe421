import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { registerBackgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

test('the registered task runs a sync', async () => {
  const runSync = jest.fn();
  await registerBackgroundSync(runSync);
  const [registeredName] = jest.mocked(BackgroundTask.registerTaskAsync).mock.lastCall;
  const definedTasks = Object.fromEntries(jest.mocked(TaskManager.defineTask).mock.calls);

  await definedTasks[registeredName]();

  expect(runSync).toHaveBeenCalledTimes(1);
});
