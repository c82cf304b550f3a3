import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../ui/IconButton';

export function SettingsButton() {
  return <IconButton label="Settings" glyph={Settings} onPress={() => router.navigate('/settings')} />;
}
