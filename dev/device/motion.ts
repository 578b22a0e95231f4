import { drift } from '../phones/parts';
import type { World } from '../world';

const GRAVITY = [0, 0, 9.81];
/** East, north and up, in µT. */
const EARTH_FIELD = [0, 20, -43];

/** Radians about the phone's Z, then X, then Y axis. */
type Angles = [yaw: number, pitch: number, roll: number];

const POSES: Record<World['pose'], (seconds: number) => Angles> = {
  lying: () => [-0.7, 0.012, -0.006],
  held: (s) => [-0.7 + 0.03 * drift(s * 6, 1), 0.6 + 0.03 * drift(s * 9, 2), 0.1 + 0.03 * drift(s * 8, 3)],
  walking: (s) => [
    -0.7 + 0.12 * Math.sin(s * 5.6),
    0.4 + 0.07 * Math.sin(s * 11.3),
    0.08 * Math.sin(s * 5.6 + 1),
  ],
  rotating: (s) => [s * 1.1 + Math.sin(s * 2), 1.1 * Math.sin(s * 2.4), 1.3 * Math.sin(s * 1.7)],
};

function turn([a, b]: number[], angle: number): number[] {
  return [a * Math.cos(angle) + b * Math.sin(angle), b * Math.cos(angle) - a * Math.sin(angle)];
}

/** How the phone moves in one pose at one moment. Every motion sensor reads from this, so they agree. */
export class Motion {
  readonly angles: Angles;

  constructor(
    private readonly pose: World['pose'],
    private readonly seconds: number,
  ) {
    this.angles = POSES[pose](seconds);
  }

  get gravity(): number[] {
    return this.onPhoneAxes(GRAVITY);
  }

  get field(): number[] {
    return this.onPhoneAxes(EARTH_FIELD);
  }

  get push(): number[] {
    const strength = { lying: 0, held: 0.1, walking: 2.6, rotating: 0.8 }[this.pose];
    const beat = this.seconds * 11.3;
    return [
      0.4 * Math.sin(beat / 2),
      0.5 * Math.sin(beat + 1),
      Math.sin(beat) + 0.4 * Math.sin(beat * 2.1),
    ].map((part) => part * strength);
  }

  get spin(): number[] {
    const [yaw, pitch, roll] = POSES[this.pose](this.seconds + 0.001).map(
      (angle, axis) => (angle - this.angles[axis]) * 1000,
    );
    return [pitch, roll, yaw];
  }

  get quaternion(): number[] {
    const [sz, sx, sy] = this.angles.map((angle) => Math.sin(angle / 2));
    const [cz, cx, cy] = this.angles.map((angle) => Math.cos(angle / 2));
    return [
      cz * sx * cy - sz * cx * sy,
      cz * cx * sy + sz * sx * cy,
      sz * cx * cy + cz * sx * sy,
      cz * cx * cy - sz * sx * sy,
    ];
  }

  private onPhoneAxes([east, north, up]: number[]): number[] {
    const [yaw, pitch, roll] = this.angles;
    const [across, along] = turn([east, north], yaw);
    const [y, out] = turn([along, up], pitch);
    const [z, x] = turn([out, across], roll);
    return [x, y, z];
  }
}
