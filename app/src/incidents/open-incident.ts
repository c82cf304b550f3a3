import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openIncident(id: string): void {
  Keyboard.dismiss();
  router.push(`/incident/${encodeURIComponent(id)}`);
}
