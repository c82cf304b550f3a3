import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { Services } from '../services';

/** Must be called by the entry module: Android starts the headless task without mounting the app. */
export function registerWidgetTask(services: Services): void {
  registerWidgetTaskHandler(async (task) => {
    const { handleWidgetTask } = await import('../../widgets/android/handle-widget-task');
    await handleWidgetTask(task, services);
  });
}
