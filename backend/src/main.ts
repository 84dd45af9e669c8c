import { exitWith } from './operator-error';
import { startServer } from './start-server';

startServer().catch(exitWith);
