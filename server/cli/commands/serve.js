import { loadConfig } from '../../config.js';
import { listen } from '../listen.js';
import { stopOnSignal } from '../stopOnSignal.js';

export default () => stopOnSignal(listen(loadConfig(process.env)));
