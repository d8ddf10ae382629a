import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** `description` completes the error message "`filePath` is not ...". */
export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  description: string,
): Promise<Value> {
  // TextDecoder drops a byte order mark, which JSON.parse would reject.
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    const reason =
      cause instanceof z.ZodError
        ? z.prettifyError({ issues: cause.issues.slice(0, 1) })
        : String(cause);
    throw new Error(`${filePath} is not ${description}: ${reason}`, { cause });
  }
}
