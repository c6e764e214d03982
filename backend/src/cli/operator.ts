import { Command } from 'commander';
import { runProgram } from '../run-program';
import { addAddressCommands } from './address-commands';
import { addCompanyCommands } from './company-commands';

const program = new Command('operator').description('Commands for the operator of a Waypost server');
addCompanyCommands(program);
addAddressCommands(program);

await runProgram(() => program.parseAsync());
