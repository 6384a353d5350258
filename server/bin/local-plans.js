#!/usr/bin/env node
import {OperatorError} from '../src/OperatorError.js';

const COMMANDS = {
  serve: {operands: [], summary: 'run the server', load: () => import('../src/commands/serve.js')},
  demo: {
    operands: [],
    summary: 'run it on sample data',
    load: () => import('../src/commands/demo.js'),
  },
  check: {
    operands: ['[ADDRESS]'],
    summary: 'try the settings, and send a test email to ADDRESS',
    load: () => import('../src/commands/check.js'),
  },
  backup: {
    operands: ['FILE'],
    summary: 'save the database, even while serving',
    load: () => import('../src/commands/backup.js'),
  },
  copy: {
    operands: ['POSTGRES_URL'],
    summary: 'move from SQLite to an empty PostgreSQL database',
    load: () => import('../src/commands/copy.js'),
  },
  'import-places': {
    operands: ['FILE'],
    summary: 'add places from a CSV file',
    load: () => import('../src/commands/importPlaces.js'),
  },
};

const usageOf = name => ['local-plans', name, ...COMMANDS[name].operands].join(' ');
const usage = Object.keys(COMMANDS)
  .map(name => `  ${usageOf(name).padEnd(34)}${COMMANDS[name].summary}`)
  .join('\n');

function takes({operands}, count) {
  const needed = operands.filter(operand => !operand.startsWith('['));
  return count >= needed.length && count <= operands.length;
}

const [name = '--help', ...operands] = process.argv.slice(2);

try {
  if (name === '--help') {
    console.log(`Usage:\n${usage}`);
  } else if (!Object.hasOwn(COMMANDS, name)) {
    throw new OperatorError(`There is no command "${name}". Usage:\n${usage}`);
  } else if (!takes(COMMANDS[name], operands.length)) {
    throw new OperatorError(`Usage: ${usageOf(name)}`);
  } else {
    const {run} = await COMMANDS[name].load();
    await run(...operands);
  }
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
