// Writes constants/timeZones.json. The library's full data adds 730 KB to the app bundle, and its
// smaller builds end around 2030; this range takes 60 KB. Run after updating moment-timezone:
//   npx tsx scripts/generate-time-zones.ts
import { writeFileSync } from 'node:fs';

import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';

const FIRST_YEAR = 2015;
const LAST_YEAR = 2100;

// Every link is expanded into a zone, because moment-timezone cannot resolve a link to a link.
const zones = moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []);
const bundle = moment.tz.filterLinkPack(
  { version: moment.tz.dataVersion, zones, links: [] },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync('constants/timeZones.json', `${JSON.stringify(bundle, null, 2)}\n`);
