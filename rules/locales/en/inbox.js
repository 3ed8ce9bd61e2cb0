export default {
  title: 'Alerts',
  everyone: 'All',
  unread: 'Unread.',
  unreadCount: '{{total}} unread',
  markAllRead: 'Mark all as read',
  markRead: 'Mark as read: {{title}}',
  resolved: 'Resolved: a scan came in later.',
  emptyTitle: 'No alerts yet',
  empty: 'Pickups, drop-offs, delays and changes will appear here.',
  emptyForChild: 'There are no alerts about {{child}}.',
  older: 'Show older alerts',
  olderFailed: "Older alerts couldn't be loaded.",
};
