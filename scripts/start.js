// Runs the demo for `npm start`, which passes a signal only to the shell that started this script.
// Some shells die of it without passing it on, which would leave the demo holding its port.
import { inProject } from './project.js';

const shell = process.ppid;
setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 250).unref();

await import('./install.js');
await import('./buildWeb.js');

process.argv.splice(1, 1, inProject('server/cli/schoolbus.js'), 'demo');
await import('../server/cli/schoolbus.js');
