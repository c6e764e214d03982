import { Command } from 'commander';
import { runProgram } from '../run-program';
import { addCompanyCommands } from './company-commands';

const program = new Command('operator').description('Commands for the operator of a Waypost server');
addCompanyCommands(program);

await runProgram(() => program.parseAsync());
