import { runStep } from '../../../scripts/project.js';

/** Tests never run against a stale build. With nothing changed, this returns at once. */
export default () => runStep(process.execPath, ['scripts/buildWeb.js']);
