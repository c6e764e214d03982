// A worker thread does not inherit the main thread's TypeScript loader, so its entry point is JavaScript.
import { tsImport } from 'tsx/esm/api';

const { planDay } = await tsImport('./plan-day.ts', import.meta.url);

export default planDay;
