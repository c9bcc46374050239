import { startFakeProvider } from './server/startFakeProvider';

const DEFAULT_PORT = 5173;

async function startPreview(): Promise<void> {
  const provider = await startFakeProvider({ port: Number(process.env.PROVIDER_PORT ?? 0) });
  process.env.VITE_PROVIDER_PORT = new URL(provider.baseUrl).port;

  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    server: { host: '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT) },
  });
  await server.listen();

  const url = server.resolvedUrls?.local[0] ?? '';
  console.log(`Edgehelm preview:  ${url}`);
  console.log(`With sample data:  ${url}?scenario=agency`);
  console.log(`Fake provider:     ${provider.baseUrl}`);
}

void startPreview();
