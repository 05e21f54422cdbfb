export const progress = {
  reading: 'Opening…',
  compressing: 'Making it smaller…',
  processing: 'Working…',
  recognizing: 'Reading the text…',
  writing: 'Finishing…',
  onThisPhone: 'All on this phone',
};
