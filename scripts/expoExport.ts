import { spawnSync } from 'node:child_process';

/** Runs `expo export` with no network and no telemetry. Its progress goes to standard error. */
export function expoExport(platform: 'web' | 'android' | 'ios', folder: string): void {
  const { status } = spawnSync(`npx expo export --platform ${platform} --output-dir ${folder}`, {
    shell: true,
    stdio: ['ignore', process.stderr, 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}
