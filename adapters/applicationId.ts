/** `android.package` in app.json. */
export const APPLICATION_ID = 'com.formnaap.app';
