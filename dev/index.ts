import '@expo/metro-runtime';
// Installs the loader of the split bundle below.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia reads CanvasKit when it is imported, so the app loads only after CanvasKit has.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(
  () => import('./registerPreview'),
);
