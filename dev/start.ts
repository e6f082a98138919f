import {spawn} from 'node:child_process';
import {networkInterfaces} from 'node:os';

import {DEV_PORTS} from './ports';
import {startDevServers} from './servers';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(info => info?.family === 'IPv4' && !info.internal);
  return lanInterface?.address ?? 'localhost';
}

function startBundler(): void {
  const bundler = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...[
        'start',
        './dev',
        '--dev-client',
        '--port',
        String(DEV_PORTS.bundler),
      ],
    ],
    {
      // Without standard input Expo cannot prompt.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  bundler.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('SIGINT', () => bundler.kill());
  process.on('SIGTERM', () => bundler.kill());
}

async function startDevEnvironment(): Promise<void> {
  await startDevServers();
  console.log(`
Duskline, with simulated lights

  Browser preview  http://localhost:${DEV_PORTS.bundler}
  On a phone       open the development build and enter http://${findLanAddress()}:${DEV_PORTS.bundler}
  Support inbox    http://localhost:${DEV_PORTS.inbox}
  Update server    http://localhost:${DEV_PORTS.updateServer}/manifest.json
`);
  startBundler();
}

startDevEnvironment().catch((error: Error) => {
  console.error(`Cannot start the local servers: ${error.message}`);
  process.exit(1);
});
