import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names. Where two set the same thing, the later one wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: {
      text: [
        'readout',
        'title',
        'section',
        'heading',
        'body',
        'label',
        'caption'
      ]
    }
  }
});
