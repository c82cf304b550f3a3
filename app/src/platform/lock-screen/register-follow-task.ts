import type { Services } from '../services';

/** Does nothing except on Android. iOS applies a pushed update to a Live Activity without running the app. */
export const registerFollowTask: (services: Services) => void = () => undefined;
