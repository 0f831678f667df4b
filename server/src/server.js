import closeWithGrace from 'close-with-grace';
import {buildApp} from './app.js';
import {loadConfig} from './config.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = loadConfig(process.env);
const app = await buildApp(config);
await app.listen({host: config.host, port: config.port});

// The default logger, console, would print whole errors.
closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: false}, async ({err, signal}) => {
  if (err) {
    app.log.error({err}, 'Shutting down after an uncaught error');
  } else {
    app.log.info({signal}, 'Shutting down');
  }
  await app.close();
});
