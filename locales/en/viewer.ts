export const viewer = {
  locked: 'This PDF is locked',
  typePassword: 'Type the password',
};
