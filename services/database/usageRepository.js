import { getAllowance, getWeekStart } from '../../domain/allowance';

export async function readAllowance(connection, { isSubscriber, now }) {
  const counter = await connection.getFirstAsync(
    'SELECT scans_used AS scansUsed FROM usage_counters WHERE week_start = ?',
    [getWeekStart(now)],
  );
  return getAllowance({ isSubscriber, scansUsed: counter?.scansUsed ?? 0 });
}

export function incrementScansUsed(connection, now) {
  return connection.runAsync(
    `INSERT INTO usage_counters (week_start, scans_used) VALUES (?, 1)
     ON CONFLICT (week_start) DO UPDATE SET scans_used = scans_used + 1`,
    [getWeekStart(now)],
  );
}
