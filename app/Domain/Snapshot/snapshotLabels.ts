import { createAppLink } from '@Domain/ExternalCommands/appLink';

import type { Notice, SnapshotLink, WatchLabels } from './snapshot';

export const STALE_NOTICE: Notice = {
  title: 'Time to refresh',
  message: 'Open Daybraid to see today.',
};

export const PRO_NOTICE: Notice = {
  title: 'Part of Pro',
  message: 'Open Daybraid to unlock this with Pro.',
};

export const CAPTURE_LINK: SnapshotLink = {
  label: 'Capture to Inbox',
  url: createAppLink('capture'),
};

export const WATCH_LABELS: WatchLabels = {
  title: 'Today',
  dictationButton: 'Add to Inbox',
  dictationPrompt: 'What’s on your mind?',
  pendingCommands: 'Waiting for iPhone',
  completionHint: 'Completes the task',
};
