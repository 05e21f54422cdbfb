export const settings = {
  title: 'Settings',
  profiles: 'Profiles',
  activeProfile: 'In use: {{name}}',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  about: 'About',
  rate: { title: 'Rate the app', subtitle: 'Tell others on the Play Store' },
  disclaimer: {
    title: 'An independent app',
    message: 'Form Naap is not linked to any government body, exam board, recruiter or employer.',
  },
  firstRun: {
    tagline: 'Photo, Signature & PDF in KB',
    noUpload: 'No upload and no account. Works without internet.',
    start: 'Get started',
  },
  sources: {
    title: 'Official sources',
    subtitle: 'References only, opened in your browser',
    rulesChange: 'Upload rules change often',
    groups: { jobs: 'Jobs', admissions: 'Entrance exams', documents: 'Documents' },
    names: {
      ssc: 'Staff Selection Commission (SSC)',
      upsc: 'Union Public Service Commission (UPSC)',
      rrb: 'Railway Recruitment Boards (RRB)',
      ibps: 'IBPS bank exams',
      sbi: 'State Bank of India (SBI)',
      neet: 'NEET',
      jeeMain: 'JEE Main',
      cuet: 'CUET',
      passport: 'Passport Seva',
      pan: 'PAN card (UTIITSL)',
    },
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What happens to your files',
    onPhone: {
      title: 'Files stay on this phone',
      message:
        'Every tool works on the phone, with no account. A file leaves only when you share it.',
    },
    noInternet: {
      title: 'No ads, no tracking',
      message: 'This version of the app does not use the internet.',
    },
    ads: {
      title: 'Ads never get your files',
      message:
        'Ads load from the internet when you are online. Your files and their names are not sent.',
    },
    secrets: {
      title: 'Passwords and ID numbers',
      message:
        'PDF passwords are never saved. From the text on an ID card, only the card type is kept.',
    },
    photos: {
      title: 'No location in photos',
      message: 'The place and camera details are removed from the photos you save.',
    },
    permissions: {
      title: 'Permissions',
      message:
        'The camera is used only for photos, scans and codes. Older phones also ask for storage, to save to Downloads.',
    },
    storage: {
      title: 'Where files are kept',
      message:
        'In the Library, with a copy in Downloads that other apps can see. Uninstalling erases the Library; the copies stay.',
    },
  },
};
