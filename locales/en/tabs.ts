export const tabs = {
  home: 'Home',
  pdfTools: 'Tools',
  library: 'Library',
  kits: 'Kits',
};
