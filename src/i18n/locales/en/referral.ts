export const referral = {
  title: "Driver's code",
  heading: 'Order from a driver you trust',
  message: "The code opens your driver's store, even outside your search radius.",
  codeLabel: 'Six-character code',
  format: '6 characters: letters and the digits 2 to 9',
  searching: 'Looking for your driver…',
  waitingForConnection: "We'll check this code as soon as you are back online.",
  paste: 'Paste code or link',
  nothingToPaste: "There is no driver's code in what you copied.",
  notFound: { title: 'Code not found', message: 'Check each character, or ask your driver again.' },
  sellerOffline: {
    message: "The code is right, but this driver isn't taking orders now.",
    action: 'See nearby drivers',
  },
  buyersOnly: "A driver's link opens only in a buyer's account.",
};
