import { startFakeProvider } from './server/startFakeProvider';

const DEFAULT_PORT = 8787;

async function startProvider(): Promise<void> {
  const port = Number(process.env.PROVIDER_PORT ?? DEFAULT_PORT);
  const { baseUrl } = await startFakeProvider({ port });
  console.log(`Fake provider: ${baseUrl}`);
  console.log(`For Android, run: adb reverse tcp:${port} tcp:${port}`);
}

void startProvider();
