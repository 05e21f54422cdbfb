export const home = {
  privacyPromise: 'Your files never leave this phone',
  profileChip: 'Profile: {{name}}',
  settings: 'Settings',
  compressHint: 'PDF or photo, under any limit',
  pdfTools: 'PDF Tools',
  recentFiles: 'Recent files',
  seeAll: 'See all',
  empty: 'No files yet — start with a tool',
  startKit: { title: 'Filling an exam form?', subtitle: 'Get all its uploads ready in one kit' },
};
