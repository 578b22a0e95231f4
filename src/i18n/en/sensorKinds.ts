export const sensorKinds = {
  accelerometer: {
    name: 'Accelerometer',
    about: 'Measures acceleration, gravity included. Lay the phone flat: Z should read about 9.81.',
  },
  magnetometer: {
    name: 'Magnetometer',
    about:
      'Measures the magnetic field, of which the Earth gives 22 to 67 µT. Bring earbuds close and watch it jump.',
  },
  orientation: {
    name: 'Orientation',
    about:
      'Gives the compass direction and tilt as three angles, for older apps. Spin the phone on a table: the azimuth runs from 0 to 360.',
  },
  gyroscope: {
    name: 'Gyroscope',
    about: 'Measures how fast the phone turns about each axis. Spin it on a table: only Z should move.',
  },
  light: {
    name: 'Light',
    about: 'Measures the light that falls on the screen. Cover the top edge, then face a window.',
  },
  barometer: {
    name: 'Barometer',
    about:
      'Measures air pressure. Lift the phone from the floor to above your head: it should fall by about 0.25 hPa.',
  },
  temperature: {
    name: 'Internal temperature',
    about: 'Measures the temperature inside the phone, for older apps. Watch it rise while charging.',
  },
  proximity: {
    name: 'Proximity',
    about: 'Notices your ear during a call. Most report only near or far. Cover the top of the screen.',
  },
  gravity: {
    name: 'Gravity',
    about:
      'Gives the direction of gravity with shaking removed. Tilt the phone: the total should stay near 9.81.',
  },
  linearAcceleration: {
    name: 'Linear acceleration',
    about:
      'Measures acceleration with gravity removed. Slide the phone along a table: it should return to zero when you stop.',
  },
  rotationVector: {
    name: 'Rotation vector',
    about:
      'Combines three sensors into the phone’s attitude, relative to magnetic north. Turn around and watch the compass.',
  },
  humidity: {
    name: 'Humidity',
    about: 'Measures the air’s relative humidity. Breathe gently on the phone’s openings.',
  },
  ambientTemperature: {
    name: 'Air temperature',
    about: 'Measures the air around the phone, whose own heat can raise it. Leave it by an open window.',
  },
  magnetometerUncalibrated: {
    name: 'Magnetometer, uncalibrated',
    about:
      'Gives the raw magnetic field and the part blamed on the phone itself. Turn through a figure of eight: the bias may update.',
  },
  gameRotationVector: {
    name: 'Game rotation vector',
    about: 'Gives the phone’s attitude without north. Bring a magnet close: nothing should change.',
  },
  gyroscopeUncalibrated: {
    name: 'Gyroscope, uncalibrated',
    about:
      'Gives the raw rate of turn and its estimated drift. Lay the phone down: each axis should match its bias.',
  },
  significantMotion: {
    name: 'Significant motion',
    about: 'Fires when you seem to be going somewhere. Walk for ten seconds or so.',
  },
  stepDetector: {
    name: 'Step detector',
    about: 'Fires once for each step. Walk ten steps and compare the count.',
  },
  stepCounter: {
    name: 'Step counter',
    about:
      'Counts steps since the phone started, while any app listens. Walk twenty steps: it may take a few seconds to catch up.',
  },
  geomagneticRotationVector: {
    name: 'Geomagnetic rotation vector',
    about:
      'Gives the phone’s attitude without the gyroscope, to save power. Turn around slowly and watch the compass.',
  },
  heartRate: {
    name: 'Heart rate',
    about: 'Estimates your pulse with light. Rest a fingertip on the sensor and keep still.',
  },
  tiltDetector: {
    name: 'Tilt detector',
    about: 'Fires when the phone’s tilt changes by 35° or more. Lift it upright from a table.',
  },
  wakeGesture: {
    name: 'Wake gesture',
    about: 'Fires on the maker’s gesture for waking the screen. Try raising the phone or tapping it twice.',
  },
  glanceGesture: {
    name: 'Glance gesture',
    about:
      'Fires on the maker’s gesture for a quick look at the screen. Nudge the phone as it lies on a table.',
  },
  pickUpGesture: {
    name: 'Pick-up gesture',
    about: 'Fires when the phone is picked up. Lay it down for a moment, then lift it.',
  },
  wristTilt: {
    name: 'Wrist tilt',
    about: 'Fires when a worn screen turns towards your face. Turn it as you would a watch.',
  },
  deviceOrientation: {
    name: 'Device orientation',
    about: 'Says which edge is up, in quarter turns. Hold the phone upright and turn it sideways.',
  },
  pose: {
    name: 'Pose',
    about: 'Tracks both rotation and position in space. Carry the phone a metre and watch the position.',
  },
  stationaryDetector: {
    name: 'Stationary detector',
    about: 'Fires when the phone has been still for about five seconds. Put it down and wait.',
  },
  motionDetector: {
    name: 'Motion detector',
    about: 'Fires when the phone has been moving for about five seconds. Carry it across the room.',
  },
  heartBeat: {
    name: 'Heartbeat',
    about: 'Fires on each beat that it finds. Rest a fingertip on the sensor.',
  },
  dynamicSensorMeta: {
    name: 'Dynamic sensor manager',
    about:
      'Tells Android when sensors are attached, and has no readings. Connect a game controller and look at the list.',
  },
  additionalInfo: {
    name: 'Additional sensor info',
    about:
      'Carries calibration details for other sensors, and has no readings. Open one of those to see values.',
  },
  offBody: {
    name: 'Off-body detector',
    about: 'Reads 1 while the device is worn and 0 when it is not. Take it off and put it on again.',
  },
  accelerometerUncalibrated: {
    name: 'Accelerometer, uncalibrated',
    about:
      'Gives raw acceleration and its estimated bias. Lay the phone flat: Z less its bias should be about 9.81.',
  },
  hingeAngle: {
    name: 'Hinge angle',
    about: 'Measures how far a folding phone is open. Open it flat: it should read 180°.',
  },
  headTracker: {
    name: 'Head tracker',
    about:
      'Follows your head through earbuds, for spatial audio. Android usually keeps it to itself; if not, turn your head.',
  },
  accelerometerLimited: {
    name: 'Accelerometer, limited axes',
    about: 'Measures acceleration on only some axes, and flags which. Move the device along each one.',
  },
  gyroscopeLimited: {
    name: 'Gyroscope, limited axes',
    about: 'Measures turning on only some axes, and flags which. Turn the device about each one.',
  },
  accelerometerLimitedUncalibrated: {
    name: 'Accelerometer, limited axes, uncalibrated',
    about: 'Gives raw acceleration and bias on only some axes. Move the device along each one.',
  },
  gyroscopeLimitedUncalibrated: {
    name: 'Gyroscope, limited axes, uncalibrated',
    about:
      'Gives raw turning and drift on only some axes. Keep the device still: each axis should match its bias.',
  },
  heading: {
    name: 'Heading',
    about: 'Gives the direction from true north, and its likely error. Turn a full circle.',
  },
};
