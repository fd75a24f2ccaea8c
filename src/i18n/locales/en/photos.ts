export const photos = {
  takePhoto: 'Take photo',
  retake: 'Retake',
  pickFromGallery: 'Choose from gallery',
  preview: 'Your photo',
  expand: 'View full screen: {{label}}',
  zoomHint: 'Pinch or double-tap to zoom',
  captureFailed: "We couldn't get that photo. Try again.",
  loadFailed: "The photo didn't load",
  permission: {
    title: 'We need your camera',
    allow: 'Allow camera',
    refusedTitle: 'Camera access is off',
    blockedMessage: "Turn on the camera for Botijá in your phone's settings, then come back here.",
  },
  cameraError: {
    title: "The camera didn't open",
    message: 'Close any other app that is using it and try again.',
  },
};
