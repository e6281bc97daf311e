import { DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'TaskManager.executeTask';
const registered = new Set<string>();
let finish: (result: unknown) => void;

export const backgroundTask = {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name: string) => void registered.add(name),
};

export const taskManager = {
  EVENT_NAME,
  addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
  __expo_module_name__: 'ExpoTaskManager',
  isTaskRegisteredAsync: async (name: string) => registered.has(name),
  notifyTaskFinishedAsync: async (_name: string, reply: { result: unknown }) =>
    finish(reply.result),
};

/** The system wakes the app. Resolves to the task's result. */
export const runBackgroundTask = () =>
  new Promise((resolve, reject) => {
    const [taskName] = registered;
    if (!taskName) reject(new Error('No task is registered'));
    finish = resolve;
    DeviceEventEmitter.emit(EVENT_NAME, {
      executionInfo: { eventId: '1', taskName },
    });
  });
