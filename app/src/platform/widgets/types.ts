import type { WidgetSnapshot } from '../../widgets/snapshot-schema';

/** The home-screen widgets of this device. */
export interface WidgetService {
  /** Saves `snapshot` where the widgets can read it, and redraws them. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
