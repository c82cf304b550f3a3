import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { useScheme } from '../../ui/theme';
import { typeface } from '../../ui/typeface';

const ABOVE_TAB_BAR = { bottom: 72 };
const TOAST_OPTIONS = { style: { fontFamily: typeface.regular, fontSize: '0.875rem' } };
/** The library's own description colour ignores `invert`. */
const DESCRIPTION_CSS = '[data-sonner-toast] [data-description] { color: inherit !important }';

/** sonner-native recommends sonner on the web. It also keeps Reanimated out of the start-up bundle. */
export function ToastHost({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <style>{DESCRIPTION_CSS}</style>
      <Toaster
        theme={useScheme()}
        position="bottom-center"
        offset={ABOVE_TAB_BAR}
        mobileOffset={ABOVE_TAB_BAR}
        toastOptions={TOAST_OPTIONS}
      />
    </>
  );
}
