import './install.mjs';
import { run } from './run.mjs';

run('npm run build:web');
run('npm run start:server', { NODE_ENV: 'development' });
