import { Mutex } from 'async-mutex';

import { NO_DATES } from '@/domain/deployment';
import { buildReminderPlan, type ReminderPlan } from '@/domain/reminder-plan';
import { runInBackground } from '@/lib/logger';
import type { Application } from '@/types/application';

/** Returns null while reminders are off. */
function buildCurrentPlan({ adapters, stores }: Application): ReminderPlan | null {
  const { pushEnabled, reminderTime } = stores.profile.getState().preferences;
  if (!pushEnabled) return null;
  const { readTipIds } = stores.tips.getState();
  return buildReminderPlan({
    now: adapters.system.getNow(),
    time: reminderTime,
    dates: stores.deployment.getState().deployment ?? NO_DATES,
    unreadTips: stores.content.getState().content.tips.filter(({ id }) => !readTipIds.has(id)),
    checklistItems: stores.checklists.getState().checklists.flatMap(({ items }) => items),
  });
}

async function applyPlan(
  { adapters: { pushService }, i18n }: Application,
  plan: ReminderPlan | null,
): Promise<void> {
  if (!plan) return pushService.unregister();
  await pushService.scheduleReminder(plan.dailyTime, {
    message: i18n.t('reminders.messages.tips'),
    endsAt: plan.dailyEndsAt,
  });
  await pushService.scheduleDatedReminders(
    plan.datedReminders.map((reminder) => ({
      ...reminder,
      message: i18n.t(`reminders.messages.${reminder.target}`),
    })),
  );
}

/** Keeps the phone's reminders consistent with the stores. Returns the function that stops it. */
export function startReminderSync(application: Application): () => void {
  const { profile, deployment, content, tips, checklists, toasts } = application.stores;
  const mutex = new Mutex();
  let appliedPlanKey: string | null = null;
  let isFailureReported = false;

  /** Every store change retries, so only the first of consecutive failures is shown. */
  function reportFailure(): void {
    if (isFailureReported) return;
    isFailureReported = true;
    toasts.getState().showToast(application.i18n.t('reminders.schedulingFailed'));
  }

  async function syncReminders(isForced: boolean): Promise<void> {
    const plan = buildCurrentPlan(application);
    const planKey = JSON.stringify([plan, application.i18n.language]);
    // Most store changes do not alter the plan, which costs two native calls per reminder.
    if (planKey === appliedPlanKey && !isForced) return;
    // A failure leaves a partial schedule, which matches no plan.
    appliedPlanKey = null;
    try {
      await applyPlan(application, plan);
    } catch (error) {
      if (plan) reportFailure();
      throw error;
    }
    appliedPlanKey = planKey;
    isFailureReported = false;
  }

  function requestSync({ isForced }: { isForced: boolean }): void {
    runInBackground(
      'syncReminders',
      mutex.runExclusive(() => syncReminders(isForced)),
    );
  }

  const stopFunctions = [
    ...[profile, deployment, content, tips, checklists].map((store) =>
      store.subscribe(() => requestSync({ isForced: false })),
    ),
    // The time zone or the permission may have changed in the background.
    application.adapters.system.subscribeToResume(() => requestSync({ isForced: true })),
  ];
  requestSync({ isForced: true });

  return () => stopFunctions.forEach((stop) => stop());
}
