import type en from '@/locales/en/dashboard';

export default {
  dateLine: '{{date}} · KW\u00a0{{weekNumber}}',
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  refused_one: '{{count}} Eintrag wurde nicht gesendet',
  refused_other: '{{count}} Einträge wurden nicht gesendet',
  refusedHint: 'Wiederholen, bearbeiten oder verwerfen',
  notices_one: '{{count}} Änderung wurde nicht übernommen',
  notices_other: '{{count}} Änderungen wurden nicht übernommen',
  ordersToday: 'Aufträge heute',
  allOrders: 'Alle Aufträge',
  moreOrders_one: '{{count}} weiterer Auftrag heute',
  moreOrders_other: '{{count}} weitere Aufträge heute',
  emptyTitle: 'Heute ist nichts fällig',
  emptyHint: 'Hier stehen Aufträge, die fällig oder in Arbeit sind.',
} satisfies typeof en;
