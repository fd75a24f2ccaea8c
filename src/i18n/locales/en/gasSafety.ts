export const gasSafety = {
  title: 'Gas safety',
  summary: 'What to do if you smell gas',
  heading: 'Smell gas? Act now',
  message: 'If there is fire or a strong leak, get out first.',
  call: 'Call the fire brigade: 193',
  avoidSparks: {
    title: 'No flames or sparks',
    message: "Don't smoke, touch switches or plugs, or use your phone near the leak.",
  },
  closeValve: {
    title: 'Turn off the gas',
    message: "Close the valve on the cylinder's regulator and the stove knobs.",
  },
  ventilate: {
    title: 'Open doors and windows',
    message: "The gas collects near the floor. Don't use a fan or an extractor.",
  },
  leave: {
    title: 'Get everyone out',
    message: 'Take the stairs, not the lift. Call 193 from outside.',
  },
  prevention: 'Prevent leaks',
  checkSeal: {
    title: 'Check it on delivery',
    message: 'Refuse a cylinder that is dented, rusty or has a broken seal.',
  },
  testWithSoap: {
    title: 'Test with soap, never fire',
    message: 'Tighten the regulator by hand and cover it with foam. Bubbles mean a leak.',
  },
  replaceHose: {
    title: 'Replace the hose and regulator',
    message: 'Both need the Inmetro mark and last 5 years. Check the date on them.',
  },
  storeUpright: {
    title: 'Keep it upright and aired',
    message: 'Never lay it down, or keep it in a closed cupboard or near drains, sockets or heat.',
  },
};
