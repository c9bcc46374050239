export const VITE_CONFIG_PATH = 'dev/preview/vite.config.mts';

export default async function buildPreview() {
  const { build } = await import('vite');
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' });
}
