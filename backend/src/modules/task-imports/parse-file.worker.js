// A worker thread does not inherit the main thread's TypeScript loader, so its entry point is JavaScript.
import { tsImport } from 'tsx/esm/api';

const { parseFile } = await tsImport('./parsing/parse-file.ts', import.meta.url);

export default parseFile;
