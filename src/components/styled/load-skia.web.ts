/** Fetches 8 MB of WebAssembly, once. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: file => `/${file}` });
}
