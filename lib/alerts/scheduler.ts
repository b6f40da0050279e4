import { ALERT_KINDS, type Notifier } from '../services/notifier';
import type { PlannedAlert } from './planner';

let lastRun: Promise<unknown> = Promise.resolve();

/** Runs one task at a time. A failure reaches the caller, and the next task still runs. */
function enqueueTask(task: () => Promise<void>): Promise<void> {
  const run = lastRun.then(task);
  lastRun = Promise.allSettled([run]);
  return run;
}

async function cancelEveryKind(notifier: Notifier) {
  for (const kind of ALERT_KINDS) await notifier.cancel(kind);
}

export function cancelAlerts(notifier: Notifier): Promise<void> {
  return enqueueTask(() => cancelEveryKind(notifier));
}

/** Makes `alerts` the only pending ones. Of overlapping calls, the last one decides. */
export function replaceAlerts(
  notifier: Notifier,
  alerts: readonly PlannedAlert[],
  channelName: string,
): Promise<void> {
  return enqueueTask(async () => {
    await cancelEveryKind(notifier);
    await notifier.configureChannel(channelName);
    for (const { kind, localHour, date, ...details } of alerts) {
      await notifier.schedule(kind, localHour, date, details);
    }
  });
}
