const DEFAULT_PORT = 8081;

exports.port = Number(process.env.PREVIEW_PORT ?? DEFAULT_PORT);
