import { serveWebExport } from '../../support/web-export.ts';

/** Bundles the dev entry once for every journey. `JOURNEY_APP_URL` names a bundler that is already serving it. */
export default async function exportApp(project) {
  const app = process.env.JOURNEY_APP_URL ? { url: process.env.JOURNEY_APP_URL } : await serveWebExport('dev');
  project.provide('appUrl', app.url);
  return app.close;
}
