import { attitudeOf, tiltOf } from '../../modules/device/src/sensors/attitude';

const near = (object) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, expect.closeTo(value, 3)]));
const half = (degrees) => [Math.sin((degrees * Math.PI) / 360), Math.cos((degrees * Math.PI) / 360)];

// At rotation 1 the phone has been turned anticlockwise, so its natural top is at the user's left.
test.each([
  [0, { right: 0, top: 30 }, { pitch: -30, roll: 0 }],
  [1, { right: -30, top: 0 }, { pitch: 0, roll: 30 }],
  [2, { right: 0, top: -30 }, { pitch: 30, roll: 0 }],
  [3, { right: 30, top: 0 }, { pitch: 0, roll: -30 }],
])('the natural top raised by 30°, at screen rotation %d', (rotation, tilt, attitude) => {
  const [sine, cosine] = half(30);
  expect(tiltOf([0, 9.81 / 2, (9.81 * Math.sqrt(3)) / 2], rotation)).toEqual(near(tilt));
  expect(attitudeOf([sine, 0, 0, cosine], rotation)).toMatchObject(near(attitude));
});

test.each([
  [0, 40],
  [1, 130],
  [2, 220],
  [3, 310],
])('lying with its natural top at 40°, at screen rotation %d the heading is %d', (rotation, heading) => {
  const [sine, cosine] = half(-40);
  expect(attitudeOf([0, 0, sine, cosine], rotation).heading).toBeCloseTo(heading);
  expect(attitudeOf([0, 0, sine], rotation).heading).toBeCloseTo(heading);
});

test('free fall and missing values give no angle', () => {
  expect([tiltOf([0, 0, 0], 0), tiltOf([NaN, 0, 9], 0), attitudeOf([], 0)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
