import { join } from 'node:path';

/** The path of a file under the folder given to `npm run test:captures`. */
export const capturePath = (...parts: string[]) => join(process.env.CAPTURES_FOLDER, ...parts);
