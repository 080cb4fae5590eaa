import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_PX = 16;

let scale: number | undefined;

function measure(): number {
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_FONT_PX;
}

// A change of the browser's font size has no event, but it resizes a box measured in rem.
function subscribe(onChange: () => void) {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.cssText = 'position:fixed;width:1rem';
  const observer = new ResizeObserver(() => {
    scale = measure();
    onChange();
  });
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => (scale ??= measure()));
}
