import type { Services } from '../services';

/** Does nothing except on Android, the only platform whose widgets run the app's JavaScript. */
export const registerWidgetTask: (services: Services) => void = () => undefined;
