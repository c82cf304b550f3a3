import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const KEEP_TO_THIS_MACHINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const POLL_MS = 250;

async function pageAt(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await sleep(POLL_MS);
  }
}

/** Expo listens long before it has built anything, and builds only when a script is asked for. */
async function build(url: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await pageAt(url))?.[1];
  if (!script) throw new Error(`Expo did not serve the app at ${url}.`);
  const response = await fetch(new URL(script, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`The app did not build: ${(JSON.parse(body) as Error).message}`);
}

/** Serves the dev entry of the app to browsers until this process ends. Gives its address once it has been built. */
export async function serveApp(port: number, apiUrl: string): Promise<string> {
  const expo = spawn(process.execPath, [EXPO, 'start', '--localhost', '--port', String(port)], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...KEEP_TO_THIS_MACHINE, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', () => {
    throw new Error('Expo has stopped, so the demo is stopping too.');
  });

  const url = `http://localhost:${port}`;
  await build(url);
  return url;
}
