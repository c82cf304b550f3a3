import { deviceStorage } from '../storage/device-storage';
import type { WidgetService } from './types';

export const deviceWidgets: WidgetService = {
  async publish(snapshot) {
    const { publishSnapshot } = await import('../../widgets/android/publish-snapshot');
    await publishSnapshot(snapshot, deviceStorage, Date);
  },
};
