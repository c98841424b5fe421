export default {
  title: 'Sync',
  badge: {
    synced: 'Synced',
    pending: 'Pending {{count}}',
    offline_zero: 'Offline',
    offline_one: 'Offline · {{count}}',
    offline_other: 'Offline · {{count}}',
  },
  badgeHint: 'Shows what is waiting to be sent',
  uploadFailed: 'Upload failed. It stays saved and is sent again later.',
  summary: {
    offline: {
      title: 'No signal. Everything is saved.',
      hint: 'Your entries are sent when you have signal.',
    },
    refused: {
      title: 'Not everything could be sent',
      hint: 'Correct, retry or discard the entries below.',
    },
    pending: { title: 'Sending your entries', hint: 'You can keep working in the meantime.' },
    synced: { title: 'Everything is sent', hint: 'The office has all your entries.' },
  },
  lastSynced: 'Last synced: {{time}}',
  neverSynced: 'Not synced yet',
  syncNow: 'Sync now',
  pullFailed: 'Updates could not be loaded',
  needsAttention: 'Needs your attention',
  notices: 'Not applied',
  noticeValues: 'Your change: {{values}}',
  dismissNotice: 'Got it',
  waiting: 'Waiting',
  showMore: 'Show more',
  retryItem: 'Retry: {{title}}',
  discardTitle: 'Discard “{{title}}”?',
  discardMessage: 'It is deleted from this phone and never reaches the office.',
  discardDependents:
    'It is deleted from this phone and never reaches the office. These entries depend on it and are deleted too:',
  otherUsers_one: '{{count}} unsent entry of another account is on this phone',
  otherUsers_other: '{{count}} unsent entries of another account are on this phone',
  otherUsersHint:
    'Sending continues when that person signs in again. A deactivated account must first be reactivated by the office.',
};
