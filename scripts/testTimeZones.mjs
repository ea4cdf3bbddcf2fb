// Runs the Domain tests once per time zone. Node reads TZ only when a process starts.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');

for (const timeZone of TIME_ZONES) {
  console.log(`Time zone: ${timeZone}`);
  execFileSync(process.execPath, [jestPath, 'domain.batch', 'expoDeviceCalendar'], {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
}
