export const batch = {
  remove: 'Remove from the list',
  waiting: 'Waiting',
  unnamedFile: 'File',
  readyCount: '{{ready}} of {{total}} ready',
  eachUnder: 'Each under {{maximum}}',
};
