import { useEffect, useRef, useState, type KeyboardEvent as ReactKeyboardEvent, type Ref } from 'react';
import type { Text } from 'react-native';
import { useIsShowing } from '../platform/use-is-showing';

function clickOnSpace(event: ReactKeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** React Native for Web handles Space only on buttons. These props add it for any other `role`. */
export function getSpaceKeyProps(role: string): object {
  return role === 'button' ? {} : { onKeyDown: clickOnSpace };
}

/** Calls `onEscape` when Escape is pressed while the caller's screen is visible. */
export function useEscapeKey(onEscape: () => void): void {
  const isShowing = useIsShowing();
  useEffect(() => {
    if (!isShowing) return;
    const handleKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && onEscape();
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isShowing, onEscape]);
}

/**
 * Returns a ref for the heading of a screen or sheet. The heading takes the focus on mount, unless a field already has,
 * and on unmount the focus returns to the control that had it before.
 */
export function useHeadingFocus(): Ref<Text> {
  const headingRef = useRef<Text & HTMLElement>(null);
  const [previousElement] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const { activeElement } = document;
    const hasFocusedField = activeElement instanceof HTMLInputElement && activeElement !== previousElement;
    const heading = headingRef.current;
    if (heading && !hasFocusedField) {
      heading.tabIndex = -1;
      heading.style.outline = 'none';
      heading.focus({ preventScroll: true });
    }
    return () => previousElement?.focus({ preventScroll: true });
  }, [previousElement]);
  return headingRef;
}
