export const hardwareTests = {
  hardwareTests: {
    title: 'Hardware tests',
    summary: 'Screen, speakers, buttons and more',
    position: 'Test {{position}} of {{total}}',
    running: 'Running, {{remainingSeconds}} s left',
    pass: 'Pass',
    fail: 'Fail',
    runAgain: 'Test again',
    nextTest: 'Next test',
    nothingToTest: 'Android reports no such hardware, so there is nothing to test.',
    silence: 'Silence',
    maxTouchCount: 'Most fingers at once',
    statuses: { untested: 'Not tested', passed: 'Passed', failed: 'Failed', skipped: 'Skipped' },
    counts: { untested: 'Not tested', passed: 'Passed', failed: 'Failed', skipped: 'Skipped' },
    notes: { automatic: 'Detected\n{{dateTime}}', manual: 'Marked by hand\n{{dateTime}}' },
    colors: { red: 'Red', green: 'Green', blue: 'Blue', white: 'White', gray: 'Grey', black: 'Black' },
    outcomes: {
      biometricLockout:
        'Android locked the reader after too many tries. Unlock the phone with your PIN, then test again.',
      hardwareError:
        'Android would not let Glassback use this hardware. Another app may be using it, or a setting may block it.',
      interrupted: 'The test was interrupted. Test again, or mark the result yourself.',
      nfcDisabled: 'NFC is turned off. Turn it on, then test again.',
      notEnrolled: 'No fingerprint is set up on this phone. Add one, then test again.',
      permissionDenied: 'This test cannot run without its permission. Test again and allow it.',
      timeout: 'Nothing was detected in time. Test again, or mark the result yourself.',
    },
    tests: {
      display: {
        name: 'Display',
        instruction:
          'Tap through six full-screen colours. Look for dead pixels, lines, stains and ghost images.',
      },
      multiTouch: {
        name: 'Multi-touch',
        instruction: 'Put two or more fingers on the screen together, then lift them.',
      },
      flashlight: { name: 'Flashlight', instruction: 'Check that the light on the back comes on.' },
      loudspeaker: {
        name: 'Loudspeaker',
        instruction: 'Turn the volume up and listen for a steady tone with no rattle.',
      },
      earSpeaker: {
        name: 'Ear speaker',
        instruction: 'Bring the top of the phone near your ear and listen for a steady tone.',
      },
      microphone: {
        name: 'Microphone',
        instruction: 'Speak, and check that the level follows your voice. Nothing is recorded.',
      },
      proximity: {
        name: 'Ear proximity',
        instruction: 'Cover the top of the screen with your palm, then uncover it.',
      },
      light: {
        name: 'Light sensor',
        instruction: 'In a lit room, cover the top of the screen with your palm.',
      },
      accelerometer: { name: 'Accelerometer', instruction: 'Turn the phone over in every direction.' },
      charging: {
        name: 'Charging',
        instruction: 'Plug the charger in, or unplug it, within 30 seconds of starting.',
      },
      headset: { name: 'Headset', instruction: 'Plug wired headphones into the jack or the USB port.' },
      vibration: {
        name: 'Vibration',
        instruction: 'Check that the phone buzzes. Silent mode and battery saver can turn vibration off.',
      },
      bluetooth: {
        name: 'Bluetooth',
        instruction: 'This checks that the radio turns on. Allow it if Android asks.',
      },
      fingerprint: {
        name: 'Fingerprint',
        instruction: 'Touch the reader with a finger that unlocks this phone. Do not use face unlock.',
      },
      volumeUp: { name: 'Volume up', instruction: 'Press the volume up button.' },
      volumeDown: { name: 'Volume down', instruction: 'Press the volume down button.' },
      nfc: {
        name: 'NFC',
        instruction: 'Hold a contactless card against the back of the phone. Its contents are not read.',
      },
    },
  },
  testReport: {
    title: 'Test report',
    open: 'View report',
    clear: 'Clear all results',
    clearTitle: 'Clear all results?',
    clearMessage: 'Every test goes back to Not tested. This cannot be undone.',
  },
};
