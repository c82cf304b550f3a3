// iOS and Android handle hardware keyboards and screen focus themselves. keyboard.web.ts does so for browsers.
import type { Ref } from 'react';
import type { Text } from 'react-native';

export const getSpaceKeyProps: (role: string) => object = () => ({});

export const useEscapeKey: (onEscape: () => void) => void = () => {};

export const useHeadingFocus: () => Ref<Text> = () => null;
