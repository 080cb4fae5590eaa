import { localPoint, type Frame } from '@tools/demos/math/frame';
import { PROBE, Solid } from '@tools/demos/render/solid';
import { GROUP, hull } from '@tools/demos/scene/part';
import type { Scene } from '@tools/demos/scene/scene';

const { abs, max, min, sqrt } = Math;
const probe = PROBE;
const EQUIPMENT = GROUP.equipment;
const FAR = 1e4;
const JOINT_BLEND = 2.5;
const JOINT_REACH = 16;

/** A scene's distance field in the camera's space, narrowed to one tile of the picture at a time. */
export class Field {
  readonly solids: Solid[];
  /** The nearest solid at the last point measured. */
  nearest: Solid;
  /** Where the rays of the current tile start and end. */
  readonly range = new Float64Array(2);
  /** Per solid: low and high x, y and z. */
  private readonly bounds: Float64Array;
  private readonly joints: Float64Array;
  private readonly groups = new Float64Array(6);
  private readonly active: Solid[];
  private readonly enters: Float64Array;
  private readonly leaves: Float64Array;
  private count = 0;

  constructor({ body, figure, equipment }: Scene, camera: Frame) {
    this.solids = [...figure, ...equipment].map(
      part => new Solid(part, camera)
    );
    this.nearest = this.solids[0]!;
    this.active = [...this.solids];
    this.enters = new Float64Array(this.solids.length);
    this.leaves = new Float64Array(this.solids.length);
    const roots = [
      body.pelvis.origin,
      ...body.arms.map(arm => arm.shoulder),
      ...body.legs.map(leg => leg.hip)
    ];
    this.joints = Float64Array.from(
      roots.flatMap(root => localPoint(camera, root))
    );
    this.bounds = Float64Array.from(
      this.solids.flatMap(({ part }) => {
        const balls = hull(part).map(({ centre, radius }) => ({
          at: localPoint(camera, centre),
          radius
        }));
        return [0, 1, 2].flatMap(axis => [
          min(...balls.map(({ at, radius }) => at[axis]! - radius)),
          max(...balls.map(({ at, radius }) => at[axis]! + radius))
        ]);
      })
    );
  }

  /** Keeps the solids that rays within `radius` of a point can meet. False if there are none. */
  narrowTo(x: number, y: number, radius: number): boolean {
    const { bounds, solids, range } = this;
    probe[0] = x;
    probe[1] = y;
    range[0] = FAR;
    range[1] = -FAR;
    this.count = 0;
    for (let i = 0; i < solids.length; i++) {
      const at = i * 6;
      const slack = radius + 3;
      if (
        y < bounds[at + 2]! - slack ||
        y > bounds[at + 3]! + slack ||
        x < bounds[at]! - slack ||
        x > bounds[at + 1]! + slack
      )
        continue;
      const solid = solids[i]!;
      const margin = solid.table
        ? radius * 1.3 + 2
        : radius + (solid.group === EQUIPMENT ? 0.1 : solid.numbers[28]! + 0.4);
      let near = bounds[at + 4]! - margin;
      let far = bounds[at + 5]! + margin;
      while (near < far) {
        probe[2] = near;
        solid.measure();
        if (probe[3]! < margin + 0.3) break;
        near += (probe[3]! - margin) * 0.9;
      }
      if (near >= far) continue;
      while (far > near) {
        probe[2] = far;
        solid.measure();
        if (probe[3]! < margin + 0.3) break;
        far -= (probe[3]! - margin) * 0.9;
      }
      this.active[this.count] = solid;
      this.enters[this.count] = near - 0.3;
      this.leaves[this.count++] = far + 0.3;
      range[0] = min(range[0], near);
      range[1] = max(range[1], far);
    }
    while (range[0] < range[1]) {
      probe[2] = range[0];
      this.measure();
      const clear = probe[3]! - radius * 1.3;
      if (clear < 0.1) return true;
      range[0] += clear * 0.8;
    }
    return false;
  }

  measure(): void {
    const { groups, joints, active, enters, leaves } = this;
    const z = probe[2]!;
    groups[0] = groups[1] = groups[2] = groups[3] = groups[4] = groups[5] = FAR;
    let least = FAR;
    let result = FAR;
    let nearest = 0;
    for (let i = 0; i < this.count; i++) {
      if (z > leaves[i]!) continue;
      if (z < enters[i]!) {
        const skip = enters[i]! - z + 1.2;
        if (skip < result) result = skip;
        continue;
      }
      const solid = active[i]!;
      solid.measure();
      const found = probe[3]!;
      const before = groups[solid.group]!;
      const blend = solid.numbers[28]!;
      const overlap = blend - abs(before - found);
      groups[solid.group] =
        (before < found ? before : found) -
        (overlap > 0 ? (overlap * overlap) / (4 * blend) : 0);
      if (found < least) {
        least = found;
        nearest = i;
      }
    }
    this.nearest = active[nearest]!;
    const trunk = groups[0];
    if (trunk < result) result = trunk;
    if (groups[5] < result) result = groups[5];
    for (let group = 1; group < 5; group++) {
      let limb = groups[group]!;
      const gap = abs(limb - trunk);
      if (gap < JOINT_BLEND && limb < FAR) {
        const dx = probe[0]! - joints[group * 3]!;
        const dy = probe[1]! - joints[group * 3 + 1]!;
        const dz = z - joints[group * 3 + 2]!;
        const blend =
          JOINT_BLEND *
          min(1, (JOINT_REACH - sqrt(dx * dx + dy * dy + dz * dz)) / 6);
        if (blend > gap)
          limb =
            min(limb, trunk) - ((blend - gap) * (blend - gap)) / (4 * blend);
      }
      if (limb < result) result = limb;
    }
    probe[3] = result;
  }
}
