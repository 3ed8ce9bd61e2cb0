import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';

import { inProject, ROOT } from '../project.js';

const REPORT = inProject('dist/test-report');
// Most test files run a server beside them, so each gets two cores.
const WORKERS = Math.max(1, Math.floor(availableParallelism() / 2));

const succeeds = (args, env) =>
  spawnSync(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  }).status === 0;

/** Runs a test runner and counts from its report. A bad exit counts even if no test failed. */
const runAndCount = (args, env, count) => {
  fs.mkdirSync(inProject('dist'), { recursive: true });
  fs.rmSync(REPORT, { force: true });
  const ok = succeeds(args, env);
  if (!fs.existsSync(REPORT)) return { failed: 1 };
  const counts = count(fs.readFileSync(REPORT, 'utf8'));
  return { ...counts, failed: counts.failed || (ok ? 0 : 1) };
};

export const runLint = () => {
  const results = [
    succeeds(['node_modules/eslint/bin/eslint.js', '.', '--max-warnings', '0']),
    succeeds(['node_modules/prettier/bin/prettier.cjs', '--check', '.']),
  ];
  const passed = results.filter(Boolean).length;
  return { passed, failed: results.length - passed };
};

export const runNodeTests = (folder, { env, workers = WORKERS } = {}) => {
  const files = fs
    .readdirSync(inProject('tests', folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => inProject('tests', folder, name));
  if (files.length === 0) return { failed: 1 };
  const options = [
    ['--test', `--test-concurrency=${workers}`],
    ['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ['--test-reporter=tap', `--test-reporter-destination=${REPORT}`],
  ];
  return runAndCount([...options.flat(), ...files], env, (report) => {
    const total = (name) => Number(report.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
    return {
      passed: total('pass'),
      failed: total('fail') + total('cancelled'),
      skipped: total('skipped'),
    };
  });
};

export const runJest = () => {
  const options = ['--ci', `--maxWorkers=${WORKERS}`, '--json', `--outputFile=${REPORT}`];
  return runAndCount(['node_modules/jest/bin/jest.js', ...options], {}, (report) => {
    const { numPassedTests, numFailedTests, numPendingTests } = JSON.parse(report);
    return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
  });
};

export const runPlaywright = () => {
  if (!succeeds(['scripts/buildWeb.js'])) return { failed: 1 };
  const args = ['node_modules/playwright/cli.js', 'test', '--reporter=list,json'];
  return runAndCount(args, { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT }, (report) => {
    const { expected, flaky, unexpected, skipped } = JSON.parse(report).stats;
    return { passed: expected + flaky, failed: unexpected, skipped };
  });
};
