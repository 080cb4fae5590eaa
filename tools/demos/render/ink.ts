import type { Palette } from '@tools/demos/render/palette';
import { CHANNELS, EMPTY, TILE, type Tracer } from '@tools/demos/render/tracer';

const CONTOUR = 1.7;
const COLOUR_BORDER = 0.9;

function dab(ink: Float32Array, at: number, size: number, strength: number) {
  const side = strength * 0.13;
  const corner = strength * 0.07;
  ink[at]! += strength * 0.2;
  ink[at - 1]! += side;
  ink[at + 1]! += side;
  ink[at - size]! += side;
  ink[at + size]! += side;
  ink[at - size - 1]! += corner;
  ink[at - size + 1]! += corner;
  ink[at + size - 1]! += corner;
  ink[at + size + 1]! += corner;
}

/** Draws lines into `ink` where the depth jumps and where regions meet. */
export function drawInk(
  { samples, labels, tiles, size, cmPerSample }: Tracer,
  { ramp, line }: Palette,
  ink: Float32Array
): void {
  const neighbours = Int32Array.of(1, -1, size, -size);
  const empty = EMPTY;
  const channels = CHANNELS;
  const width = TILE;
  // Lines are a sample wide, so a small picture needs them fainter.
  const weight = Math.min(1, 0.35 + size / 1400);
  ink.fill(0);
  for (const tile of tiles) {
    for (let row = tile; row < tile + width * size; row += size) {
      for (let at = row; at < row + width; at++) {
        const depth = samples[at * channels]!;
        if (depth === empty) continue;
        const label = labels[at]!;
        let strength = 0;
        for (let n = 0; n < 4; n++) {
          const other = at + neighbours[n]!;
          const drop = samples[other * channels]! - depth;
          const otherLabel = labels[other]!;
          if (
            drop > 1.2 &&
            drop >
              1.2 +
                (cmPerSample * 1.6) /
                  Math.max(samples[at * channels + 3]!, 0.12)
          ) {
            strength = CONTOUR * 1.3;
          } else if (otherLabel !== label && drop > -3 && drop < 3) {
            const between = line[label]! * 0.75 + line[otherLabel]! * 0.6;
            strength = Math.max(
              strength,
              ramp[label] === ramp[otherLabel] ? between : COLOUR_BORDER
            );
          }
        }
        if (strength > 0) dab(ink, at, size, strength * weight);
      }
    }
  }
}
