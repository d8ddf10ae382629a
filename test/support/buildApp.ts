import { createViteConfig } from '@fishing-chart/dev/viteConfig';
import { build } from 'vite';

export default async function buildApp() {
  await build(createViteConfig());
}
