import { preparePacks } from '@fishing-chart/dev/practice/preparePacks';
import { createViteConfig } from '@fishing-chart/dev/viteConfig';
import { build } from 'vite';

export default async function buildApp() {
  await Promise.all([preparePacks(), build(createViteConfig())]);
}
