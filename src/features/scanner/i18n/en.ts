export const en = {
  title: 'Scan the box',
  hint: 'Hold the barcode inside the frame',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  typeCode: 'Type a barcode or style code',
  scanAgain: 'Scan again',
  offlineMessage: 'Without a connection, only products you opened recently can be scanned.',
  idle: { title: 'No box at hand?', message: 'The style code is on the label under the tongue.' },
  pending: { title: 'Got it', message: 'Finding this pair and its prices…' },
  invalid: { title: 'Code not readable', message: 'Scan it again in good light, or type it.' },
  unknown: {
    title: "We don't know this barcode",
    message: 'No shop lists {{code}} yet. The name is on the same label.',
    titledMessage: 'We have no prices under barcode {{code}} yet.',
    search: 'Search by name',
  },
  camera: {
    undetermined: {
      title: 'Scanning needs the camera',
      message: 'It only reads the barcode. No picture is taken or sent.',
      action: 'Allow camera',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Allow it in Settings to scan a box, or type the code below.',
      action: 'Open Settings',
    },
    mountError: {
      title: "The camera didn't start",
      message: 'Another app may be using it. Try again, or type the code below.',
      action: 'Retry',
    },
  },
  manual: {
    title: 'Type a code',
    label: 'Barcode or style code',
    hint: 'The 12 or 13 digits under the bars, or a code like CW2288-111.',
    required: 'Type a code first.',
    invalid: 'Code not readable. Check the 12 or 13 digits.',
    submit: 'Find product',
  },
} as const;
