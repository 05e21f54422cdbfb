export const cropper = {
  useCrop: 'Use this crop',
  rotate: 'Rotate',
  lockedHint: 'Pinch and drag to fit the frame',
  freeHint: 'Drag the corners around what you want to keep',
  previewFailed: 'This picture cannot be shown. Go back and choose another.',
  showButtons: 'Adjust with buttons',
  hideButtons: 'Hide the buttons',
  move: { left: 'Move left', up: 'Move up', down: 'Move down', right: 'Move right' },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  topLeftCorner: 'Moving the top left corner. Switch corner',
  bottomRightCorner: 'Moving the bottom right corner. Switch corner',
};
