export default {
  dateLine: '{{date}} · Week {{weekNumber}}',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  refused_one: '{{count}} entry could not be sent',
  refused_other: '{{count}} entries could not be sent',
  refusedHint: 'Retry, edit or discard',
  notices_one: '{{count}} change was not applied',
  notices_other: '{{count}} changes were not applied',
  ordersToday: 'Orders today',
  allOrders: 'All orders',
  moreOrders_one: '{{count}} more order today',
  moreOrders_other: '{{count}} more orders today',
  emptyTitle: 'Nothing due today',
  emptyHint: 'Orders appear here when they are due or in progress.',
};
