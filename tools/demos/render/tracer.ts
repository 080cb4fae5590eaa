import { Field } from '@tools/demos/render/field';
import { PROBE } from '@tools/demos/render/solid';
import { labelSurface } from '@tools/demos/render/surface';
import type { Camera } from '@tools/demos/scene/camera';
import type { Scene } from '@tools/demos/scene/scene';

const { abs, max, min, sqrt } = Math;
const probe = PROBE;

export const TILE = 8;
export const EMPTY = 1e4;
/** Per sample: depth, the normal's x, y and z, and the fibre shade. */
export const CHANNELS = 5;
const NORMAL_STEP = 0.12;
/** Rays start this far apart at most, in cm, so that none misses a cable. */
const WIDEST_CELL = 1.15;

/**
 * Ray-marches a scene into a square of samples. Rays are cast on a coarse lattice, and between
 * its points only where the surface breaks or curves; the rest is interpolated.
 */
export class Tracer {
  readonly samples: Float32Array;
  readonly labels: Uint16Array;
  /** The first sample of each tile that may hold something. */
  tiles: number[] = [];
  cmPerSample = 1;
  private readonly cast: Uint8Array;
  private field!: Field;

  constructor(readonly size: number) {
    this.samples = new Float32Array(size * size * CHANNELS).fill(EMPTY);
    this.labels = new Uint16Array(size * size);
    this.cast = new Uint8Array(size * size);
  }

  trace(scene: Scene, camera: Camera): void {
    const { size } = this;
    for (const tile of this.tiles) {
      for (let row = 0; row <= TILE; row++) {
        for (let at = tile + row * size; at <= tile + row * size + TILE; at++)
          this.samples[at * CHANNELS] = EMPTY;
      }
    }
    this.cast.fill(0);
    this.tiles = [];
    this.field = new Field(scene, camera.frame);
    const cm = (this.cmPerSample = camera.span / size);
    const cell = cm * 4 < WIDEST_CELL ? 4 : 2;
    // The outermost tiles stay empty, so that no later pass has to mind the edges.
    for (let y = TILE; y < size - TILE; y += TILE) {
      for (let x = TILE; x < size - TILE; x += TILE) {
        if (
          !this.field.narrowTo(
            (x + TILE / 2 - size / 2) * cm,
            (size / 2 - y - TILE / 2) * cm,
            TILE * cm * 0.72
          )
        )
          continue;
        this.tiles.push(y * size + x);
        for (let down = 0; down < TILE; down += cell) {
          for (let along = 0; along < TILE; along += cell)
            this.fill((y + down) * size + x + along, cell);
        }
      }
    }
  }

  private fill(a: number, width: number): void {
    const { size, cast } = this;
    if (!cast[a]) this.castRay(a);
    if (width === 1) return;
    const b = a + width;
    const c = a + width * size;
    const d = c + width;
    if (!cast[b]) this.castRay(b);
    if (!cast[c]) this.castRay(c);
    if (!cast[d]) this.castRay(d);
    if (
      this.alike(a, d, width) &&
      this.alike(b, c, width) &&
      this.alike(a, b, width)
    )
      return this.interpolate(a, width);
    const half = width >> 1;
    this.fill(a, half);
    this.fill(a + half, half);
    this.fill(a + half * size, half);
    this.fill(a + half * size + half, half);
  }

  private alike(a: number, b: number, width: number): boolean {
    const { samples } = this;
    const i = a * CHANNELS;
    const j = b * CHANNELS;
    if (samples[i] === EMPTY || samples[j] === EMPTY)
      return samples[i] === samples[j];
    const facing =
      samples[i + 1]! * samples[j + 1]! +
      samples[i + 2]! * samples[j + 2]! +
      samples[i + 3]! * samples[j + 3]!;
    return (
      this.labels[a] === this.labels[b] &&
      facing > (width > 2 ? 0.93 : 0.75) &&
      abs(samples[i]! - samples[j]!) < width * this.cmPerSample * 5
    );
  }

  private interpolate(corner: number, width: number): void {
    const { samples, size, labels, cast } = this;
    const a = corner * CHANNELS;
    if (samples[a] === EMPTY) return;
    const b = a + width * CHANNELS;
    const c = a + width * size * CHANNELS;
    const d = c + width * CHANNELS;
    for (let down = 0; down < width; down++) {
      for (let along = 0; along < width; along++) {
        const at = corner + down * size + along;
        if (cast[at]) continue;
        const u = along / width;
        const v = down / width;
        labels[at] = labels[corner]!;
        for (let k = 0; k < CHANNELS; k++) {
          samples[at * CHANNELS + k] =
            (samples[a + k]! * (1 - u) + samples[b + k]! * u) * (1 - v) +
            (samples[c + k]! * (1 - u) + samples[d + k]! * u) * v;
        }
      }
    }
  }

  private castRay(at: number): void {
    const { field, size, samples } = this;
    this.cast[at] = 1;
    const x = (probe[0] = ((at % size) - size / 2) * this.cmPerSample);
    const y = (probe[1] = (size / 2 - ((at / size) | 0)) * this.cmPerSample);
    const out = at * CHANNELS;
    let z = field.range[0]!;
    let gap = 0;
    let lastGap = 0;
    let stride = 0;
    for (;;) {
      if (z >= field.range[1]!) {
        samples[out] = EMPTY;
        return;
      }
      probe[2] = z;
      field.measure();
      gap = probe[3]!;
      if (gap < 0.02) break;
      // While the surface nears steadily, aim a little past the safe step.
      stride = max(
        lastGap > gap && gap < 1.5
          ? min((gap * stride) / (lastGap - gap), gap * 2)
          : gap,
        0.3
      );
      lastGap = gap;
      z += stride;
    }
    if (gap < -0.03 && lastGap > 0) {
      probe[2] = z += (stride * gap) / (lastGap - gap);
      field.measure();
      gap = probe[3]!;
    }
    this.labels[at] = labelSurface(field.nearest, field.solids[0]!);
    samples[out] = z;
    samples[out + 4] = probe[3]!;

    probe[0] = x + NORMAL_STEP;
    field.measure();
    const nx = probe[3]! - gap;
    probe[0] = x;
    probe[1] = y + NORMAL_STEP;
    field.measure();
    const ny = probe[3]! - gap;
    probe[1] = y;
    probe[2] = z - NORMAL_STEP;
    field.measure();
    const nz = probe[3]! - gap;
    const scale = 1 / (sqrt(nx * nx + ny * ny + nz * nz) + 1e-9);
    samples[out + 1] = nx * scale;
    samples[out + 2] = ny * scale;
    samples[out + 3] = nz * scale;
  }
}
