import type { Clock } from '@/services/widget-services';

export const systemClock: Clock = {
  getNow: () => new Date(),
  sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
