import { NestFactory } from '@nestjs/core';
import { exitWith, OperatorError } from '../operator-error';
import { CliModule } from './cli.module';
import { COMMANDS } from './commands';

function usage(): string {
  const lines = [...COMMANDS].map(
    ([name, { parameters, summary }]) =>
      `  ${[name, ...parameters].join(' ').padEnd(24)}${summary}`,
  );
  return ['Usage: npm run cli -- COMMAND', ...lines].join('\n');
}

async function main([name = '', ...values]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || values.length !== command.parameters.length) {
    throw new OperatorError(usage());
  }
  const app = await NestFactory.createApplicationContext(CliModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    console.log(await command.run(app, ...values));
  } finally {
    await app.close();
  }
}

main(process.argv.slice(2)).catch(exitWith);
