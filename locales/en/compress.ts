export const compress = {
  mode: 'How to compress',
  modes: {
    target: 'Target KB',
    level: 'Level',
  },
  levelTitle: 'How much to compress',
  levels: {
    low: {
      title: 'Low',
      subtitle: 'Best quality, larger file',
    },
    medium: {
      title: 'Medium',
      subtitle: 'Clear and much smaller',
    },
    high: {
      title: 'High',
      subtitle: 'Smallest file, still readable',
    },
  },
  signedAndProtected: {
    title: 'This PDF already fits',
    message:
      'It has a password and a digital signature. Removing the password also removes the signature. Most forms refuse a file with a password.',
    keep: 'Keep the original',
    copy: 'Make a copy with neither',
  },
};
