import { spawnSync } from 'node:child_process';

// A process cannot change its time zone under Jest, so each zone gets its own run.
const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Europe/London',
  'Pacific/Auckland',
];

for (const timeZone of TIME_ZONES) {
  console.log(`\nDate tests in ${timeZone}`);
  const { status } = spawnSync('jest', ['zones.test.ts', '--selectProjects', 'unit'], {
    stdio: 'inherit',
    env: { ...process.env, TZ: timeZone },
  });
  if (status !== 0) {
    process.exitCode = 1;
  }
}
