import {parseConfig} from './config';
import {createRelay} from './relay';

async function startRelay(): Promise<void> {
  const config = parseConfig(process.env);
  const relay = await createRelay(config);
  // close() refuses new connections and waits for the requests in progress.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void relay.close());
  }
  await relay.listen({host: config.HOST, port: config.PORT});
}

startRelay().catch((error: Error) => {
  console.error(`The relay cannot start.\n${error.message}`);
  process.exitCode = 1;
});
