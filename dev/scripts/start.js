// Starts the Expo dev server on PREVIEW_PORT. Further arguments go to `expo start`.
const { port } = require('./address');

// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

console.log('Open the URL below in Chromium. The first load takes about a minute.');
process.argv.splice(2, 0, 'start', '--localhost', '--port', String(port));
require('expo/bin/cli');
