const path = require('node:path');
const { LOOPBACK_HOST, PROJECT_DIRECTORY } = require('./locations');

const configFile = path.join(PROJECT_DIRECTORY, 'vite.config.mjs');

// The simulated phone sets the cookie in airplane mode and when the API is unreachable.
const resetBlockedRequests = ({ middlewares }) => {
  middlewares.use('/api', (request, _response, next) => {
    if (request.headers.cookie?.includes('apiBlocked=true')) {
      request.socket.destroy();
    } else {
      next();
    }
  });
};

const createInlineConfig = ({ apiUrl, port }) => ({
  configFile,
  logLevel: 'warn',
  plugins: [
    {
      name: 'reset-blocked-requests',
      configureServer: resetBlockedRequests,
      configurePreviewServer: resetBlockedRequests,
    },
  ],
  // Vite's preview server inherits these options, except the port.
  server: {
    host: LOOPBACK_HOST,
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: apiUrl, rewrite: url => url.slice('/api'.length) },
    },
  },
  preview: { port },
});

const describeServer = server => ({
  url: `http://${LOOPBACK_HOST}:${server.httpServer.address().port}`,
  stop: () => server.close(),
});

/** Serves the sources with hot reload, and the API at /api. */
const startPreview = async options => {
  const { createServer } = await import('vite');
  const server = await createServer(createInlineConfig(options));
  return describeServer(await server.listen());
};

const buildPreview = async outputDirectory => {
  const { build } = await import('vite');
  await build({
    configFile,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true, minify: false },
  });
};

/** Serves the output of buildPreview, and the API at /api. */
const servePreviewBuild = async ({ outputDirectory, ...options }) => {
  const { preview } = await import('vite');
  return describeServer(
    await preview({
      ...createInlineConfig(options),
      build: { outDir: outputDirectory },
    }),
  );
};

module.exports = { buildPreview, servePreviewBuild, startPreview };
