export const shareIntake = {};
