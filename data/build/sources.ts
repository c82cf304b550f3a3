import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

/** A fault in the sources, which the person who runs the build can put right. */
export class SourceError extends Error {}

export const decimal = z.string().trim().min(1).pipe(z.coerce.number());
export const lonLat = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));

/** Reads files from the folder of open data, plain or gzipped, and checks their shape. */
export class Sources {
  private readonly folder: string;

  constructor(folder: string) {
    if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
      throw new SourceError(`${folder} is not a folder.`);
    this.folder = folder;
  }

  json<T>(file: string, schema: z.ZodType<T>): T {
    return this.read(file, schema, JSON.parse);
  }

  csv<T>(file: string, row: z.ZodType<T>): T[] {
    return this.read(file, z.array(row).min(1), (text) => parse(text, { columns: true, skip_empty_lines: true }));
  }

  /** For files with no header row. */
  tsv<T>(file: string, row: z.ZodType<T>): T[] {
    return this.read(file, z.array(row).min(1), (text) =>
      parse(text, { delimiter: '\t', quote: false, skip_empty_lines: true }),
    );
  }

  private read<T>(file: string, schema: z.ZodType<T>, decode: (text: string) => unknown): T {
    const path = join(this.folder, file);
    if (!statSync(path, { throwIfNoEntry: false })) {
      throw new SourceError(`${path} is missing. data/README.md lists the files that the folder must hold.`);
    }
    try {
      const bytes = readFileSync(path);
      return schema.parse(decode(new TextDecoder().decode(file.endsWith('.gz') ? gunzipSync(bytes) : bytes)));
    } catch (error) {
      throw new SourceError(`${path} cannot be read: ${firstFault(error as Error)}`, { cause: error });
    }
  }
}

function firstFault(error: Error): string {
  return error instanceof z.ZodError ? z.prettifyError({ issues: error.issues.slice(0, 1) }) : error.message;
}
