// Runs the date tests once per time zone, in parallel. Node reads TZ only when a process starts.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';

const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const jestArguments = [jestPath, 'domain.batch', 'expoDeviceCalendar', '--runInBand'];

for (const timeZone of TIME_ZONES) {
  const env = { ...process.env, TZ: timeZone };
  execFile(process.execPath, jestArguments, { env }, (error, stdout, stderr) => {
    console.log(`Time zone: ${timeZone}\n${stdout}${stderr}`);
    if (error) process.exitCode = 1;
  });
}
