import { runInThisContext } from 'node:vm';

const nodeProcess = runInThisContext('process');

/** Node's own loader, because Jest's native presets resolve the browser builds of axios and ws. */
export const requireInNode = nodeProcess.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);
