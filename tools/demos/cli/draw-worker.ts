import { loadLibrary, select } from '@tools/demos/library';
import { drawPictures } from '@tools/demos/output';

const library = loadLibrary();

process.on('message', async (slug: string) => {
  await drawPictures(select(library, [slug])[0]!);
  process.send!(slug);
});
