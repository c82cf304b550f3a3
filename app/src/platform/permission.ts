export type Permission = 'unasked' | 'granted' | 'refused';

/** Reads the answer that Expo's modules give about a permission. */
export function permissionOf({ status }: { status: string }): Permission {
  if (status === 'granted') return 'granted';
  return status === 'denied' ? 'refused' : 'unasked';
}
