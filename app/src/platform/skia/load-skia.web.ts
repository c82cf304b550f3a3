import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Downloads Skia's WebAssembly build. */
export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
}
