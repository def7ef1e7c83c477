import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppServices } from '@/services/app-services';
import { refreshDueProjects } from '@/services/sync/refresh-project';

const TASK_NAME = 'refresh-due-projects';

/** The shortest reload interval. Each run fetches only the projects that are due. */
const INTERVAL_MINUTES = 15;

async function refreshInBackground(services: AppServices): Promise<BackgroundTaskResult> {
  try {
    await refreshDueProjects(services, { mode: 'background' }).finally(
      services.homeScreen.redrawWidgets,
    );
    return BackgroundTaskResult.Success;
  } catch (error) {
    services.crashReporter.reportError(error);
    return BackgroundTaskResult.Failed;
  }
}

/** Must run while the bundle loads, because the system starts the task without any screen. */
export function registerBackgroundRefresh(services: AppServices): void {
  defineTask(TASK_NAME, () => refreshInBackground(services));
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
    services.crashReporter.reportError,
  );
}
