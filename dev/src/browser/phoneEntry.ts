import { fonts } from '@fishing-chart/app/ui/theme';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { getAssetUrl } from './assetUrl';

async function loadFont(family: string): Promise<void> {
  document.fonts.add(
    await new FontFace(family, `url(${getAssetUrl(`fonts/${family}.ttf`)})`).load(),
  );
}

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Object.values(fonts).map(loadFont),
]);

// Skia reads CanvasKit when it is first imported, so the app must be imported after it has loaded.
const { startPhone } = await import('./startPhone');
startPhone(new URLSearchParams(location.search).get('phone') ?? '1');
