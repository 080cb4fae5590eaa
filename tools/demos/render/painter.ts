import { add, unit } from '@tools/demos/math/vec';
import { paintFloor } from '@tools/demos/render/floor';
import { drawInk } from '@tools/demos/render/ink';
import {
  paletteFor,
  RAMP_COLOURS,
  type Lighting,
  type Palette
} from '@tools/demos/render/palette';
import * as tracing from '@tools/demos/render/tracer';
import { EDGE_FADE, type Camera } from '@tools/demos/scene/camera';
import type { Scene } from '@tools/demos/scene/scene';

const { abs, max, min, round, sqrt } = Math;
const { CHANNELS, EMPTY, TILE, Tracer } = tracing;
const colours = RAMP_COLOURS;

const KEY = unit([-0.5, 0.62, 0.6]);
const GLOSS = unit(add(KEY, [0, 0, 1]));
const RIM = unit([0.85, 0.25, -0.35]);
const RAMP_MIDDLE = 0.58;
const OCCLUSION_TAPS = 12;
/** Alpha is kept to a few levels, which is most of what keeps the files small. */
const ALPHA_STEP = 51;

/** Turns scenes into square RGBA pictures, from four samples a pixel. `size` is a multiple of 4. */
export class Painter {
  private readonly tracer: tracing.Tracer;
  private readonly ink: Float32Array;
  private readonly occlusion: Float32Array;

  constructor(readonly size: number) {
    this.tracer = new Tracer(size * 2);
    this.ink = new Float32Array(size * size * 4);
    this.occlusion = new Float32Array(size * size);
  }

  paint(scene: Scene, camera: Camera, lighting: Lighting): Uint8ClampedArray {
    const { tracer, size } = this;
    const pixels = new Uint8ClampedArray(size * size * 4);
    tracer.trace(scene, camera);
    const palette = paletteFor(lighting);
    drawInk(tracer, palette, this.ink);
    paintFloor(scene, camera, pixels, size);
    this.occlude();
    this.eachPixel((sample, pixel) =>
      this.shade(sample, pixel, palette, pixels)
    );
    this.fadeEdges(pixels);
    return pixels;
  }

  private eachPixel(visit: (sample: number, pixel: number) => void): void {
    const { size, tiles } = this.tracer;
    for (const tile of tiles) {
      const first = ((tile / size) >> 1) * this.size + ((tile % size) >> 1);
      for (let y = 0; y < TILE / 2; y++) {
        for (let x = 0; x < TILE / 2; x++)
          visit(tile + 2 * (y * size + x), first + y * this.size + x);
      }
    }
  }

  /** Darkens creases, by how much of a spiral of nearby samples stands in front. */
  private occlude(): void {
    const { samples, size, cmPerSample } = this.tracer;
    const spiral = (wave: (angle: number) => number) =>
      Int32Array.from({ length: OCCLUSION_TAPS }, (_, i) =>
        round(((0.9 + i * 0.42) / cmPerSample) * wave(i * 2.39996))
      );
    const across = spiral(Math.cos);
    const down = spiral(Math.sin);
    this.occlusion.fill(0);
    this.eachPixel((sample, pixel) => {
      const at = sample * CHANNELS;
      if (samples[at] === EMPTY) return;
      let total = 0;
      for (let i = 0; i < OCCLUSION_TAPS; i++) {
        const other = at + (across[i]! + down[i]! * size) * CHANNELS;
        if (other < 0 || other >= samples.length) continue;
        const z = samples[at]! - samples[other]!;
        if (z < -20 || z > 30) continue;
        const x = across[i]! * cmPerSample;
        const y = -down[i]! * cmPerSample;
        const rise =
          (x * samples[at + 1]! + y * samples[at + 2]! + z * samples[at + 3]!) /
            sqrt(x * x + y * y + z * z) -
          0.1;
        if (rise > 0) total += rise * (1 - abs(z) / 32);
      }
      this.occlusion[pixel] = total / OCCLUSION_TAPS;
    });
  }

  private shade(
    first: number,
    pixel: number,
    { ramp, lit }: Palette,
    pixels: Uint8ClampedArray
  ): void {
    const { samples, labels, size } = this.tracer;
    const { occlusion } = this;
    const crease =
      0.18 *
      (occlusion[pixel]! +
        occlusion[pixel - 1]! +
        occlusion[pixel + 1]! +
        occlusion[pixel - this.size]! +
        occlusion[pixel + this.size]!);
    let red = 0;
    let green = 0;
    let blue = 0;
    let covered = 0;
    for (let corner = 0; corner < 4; corner++) {
      const sample = first + (corner & 1) + (corner >> 1) * size;
      const at = sample * CHANNELS;
      if (samples[at] === EMPTY) continue;
      const x = samples[at + 1]!;
      const y = samples[at + 2]!;
      const z = samples[at + 3]!;
      const rim = max(0, x * RIM[0] + y * RIM[1] + z * RIM[2]);
      let gloss = max(0, x * GLOSS[0] + y * GLOSS[1] + z * GLOSS[2]);
      for (let i = 0; i < 4; i++) gloss *= gloss;
      const key = max(
        0.27 + 0.66 * (x * KEY[0] + y * KEY[1] + z * KEY[2]),
        0.1 + 0.1 * z
      );
      const value = max(
        0,
        min(1, key + 0.34 * rim * rim + 0.14 * gloss - crease)
      );
      const label = labels[sample]!;
      const fibre = lit[label] ? max(0, samples[at + 4]!) : 0;
      const ink = min(1, max(this.ink[sample]!, fibre * fibre * 0.2));
      const inkAt = ramp[label]! * 12 + 9;
      const from = inkAt - (value < RAMP_MIDDLE ? 9 : 6);
      const lighter =
        (value < RAMP_MIDDLE
          ? value / RAMP_MIDDLE
          : (value - RAMP_MIDDLE) / (1 - RAMP_MIDDLE)) *
        (1 - ink);
      const darker = 1 - ink - lighter;
      red +=
        colours[from]! * darker +
        colours[from + 3]! * lighter +
        colours[inkAt]! * ink;
      green +=
        colours[from + 1]! * darker +
        colours[from + 4]! * lighter +
        colours[inkAt + 1]! * ink;
      blue +=
        colours[from + 2]! * darker +
        colours[from + 5]! * lighter +
        colours[inkAt + 2]! * ink;
      covered++;
    }
    if (covered === 0) return;
    const out = pixel * 4;
    const floor = (pixels[out + 3]! / 255) * (4 - covered);
    const grey = pixels[out]! * floor;
    pixels[out] = (red + grey) / (covered + floor);
    pixels[out + 1] = (green + grey) / (covered + floor);
    pixels[out + 2] = (blue + grey) / (covered + floor);
    pixels[out + 3] = ((covered + floor) / 4) * 255;
  }

  private fadeEdges(pixels: Uint8ClampedArray): void {
    const { size } = this;
    const blank = TILE / 2;
    const width = max(1, size * EDGE_FADE - blank);
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        const at = (y * size + x) * 4 + 3;
        if (pixels[at] === 0) continue;
        const fade = min(
          1,
          max(0, min(x, y, size - 1 - x, size - 1 - y) - blank + 1) / width
        );
        pixels[at] = round((pixels[at]! * fade) / ALPHA_STEP) * ALPHA_STEP;
      }
    }
  }
}
