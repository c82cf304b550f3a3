import { readSettingsOrExit } from '../startup.ts';
import { checkFeeds } from './check-feeds.ts';

const results = await checkFeeds(readSettingsOrExit(), Date);
for (const { name, state, detail } of results) console.log(`${name.padEnd(20)} ${state.padEnd(7)} ${detail}`);
if (results.some(({ state }) => state === 'FAILED')) process.exitCode = 1;
