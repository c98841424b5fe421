import type { Schemas } from '@/scripts/lib/apiClient';

import type { UserName } from './people';

type DemoOrder = {
  /** The order number is the current year followed by this. */
  serialNumber: string;
  /** A key of SITES in files/landscape.py. */
  site?: string;
  dueInDays: number;
  crew: UserName[];
  /** Without it, the order stays open until it gets time or progress. */
  finalStatus?: 'paused' | 'done';
  documents?: string[];
  fields: Partial<Schemas['ErpOrderUpsert']> & { title: string };
};

/** A position inside the thinning's boundary. */
export const DEMO_POSITION = { latitude: 50.834371, longitude: 8.679626, accuracy: 8 };

const orders = {
  thinning: {
    serialNumber: '014',
    site: 'eichberg',
    dueInDays: 4,
    crew: ['anna', 'jonas', 'marek'],
    documents: [
      'Hiebsplan Abt. 12.pdf',
      'Gefährdungsbeurteilung.pdf',
      'Rückegassen.png',
      'Polterliste.xlsx',
    ],
    fields: {
      title: 'Fichtendurchforstung',
      client: 'Forstamt Eichberg',
      locationName: 'Eichberg, Abt. 12',
      species: 'Fichte',
      plannedVolumeM3: 420,
      plannedAreaHa: 6.4,
      description:
        'Nur markierte Bäume fällen. Auf den Rückegassen bleiben, am Bach ist der Boden nass.',
    },
  },
  windthrow: {
    serialNumber: '009',
    site: 'rabenstein',
    dueInDays: 0,
    crew: ['anna', 'jonas', 'marek', 'tom'],
    documents: ['Gefährdungsbeurteilung.pdf'],
    fields: {
      title: 'Windwurf aufarbeiten',
      client: 'Gemeinde Rabenstein',
      locationName: 'Rabenstein',
      species: 'Fichte, Kiefer',
      plannedVolumeM3: 180,
      plannedAreaHa: 4.7,
      description:
        'Zwei Flächen, das Holz liegt unter Spannung. Erst entzerren, den Wanderweg sperren.',
    },
  },
  planting: {
    serialNumber: '011',
    site: 'langeWiese',
    dueInDays: 11,
    crew: ['anna', 'jonas', 'lena', 'tom'],
    fields: {
      title: 'Eichenpflanzung',
      client: 'Waldgenossenschaft Lahntal',
      locationName: 'Lange Wiese',
      species: 'Traubeneiche',
      plannedAreaHa: 3,
      description:
        'Verband 2 × 1 m, jede Pflanze mit Wuchshülle. Der Einschlag liegt an der Schranke.',
    },
  },
  felling: {
    serialNumber: '003',
    site: 'hoheWarte',
    dueInDays: -2,
    crew: ['anna', 'jonas', 'marek', 'lena', 'tom', 'paul'],
    finalStatus: 'paused',
    documents: ['Gefährdungsbeurteilung.pdf'],
    fields: {
      title: 'Buchen-Endnutzung',
      client: 'Forstamt Eichberg',
      locationName: 'Hohe Warte, Abt. 4',
      species: 'Rotbuche',
      plannedVolumeM3: 650,
      plannedAreaHa: 8.3,
      description:
        'Die Habitatbaumgruppe in der Mitte bleibt stehen. Rücken nur bei Frost oder trockenem Boden.',
    },
  },
  marking: {
    serialNumber: '001',
    site: 'kalterGrund',
    dueInDays: -12,
    crew: ['anna', 'jonas', 'lena', 'tom'],
    finalStatus: 'done',
    fields: {
      title: 'Rückegassen markieren',
      client: 'Privatwald von Hagen',
      locationName: 'Kalter Grund',
      species: 'Douglasie',
      plannedAreaHa: 11,
      description: 'Gassenabstand 30 m, beidseitig mit zwei Querstrichen markieren.',
    },
  },
  tending: {
    serialNumber: '017',
    site: 'muehlhang',
    dueInDays: 25,
    crew: ['anna', 'lena', 'tom'],
    fields: {
      title: 'Jungbestandspflege mit Mischwuchsregulierung',
      client: 'Forstbetriebsgemeinschaft Oberes Lahntal',
      locationName: 'Mühlhang, Abt. 9',
      species: 'Bergahorn, Esche, Vogelkirsche',
      plannedAreaHa: 5.6,
      description: 'Edellaubholz freistellen, Protzen ringeln.',
    },
  },
  // Without a plan, a boundary or documents.
  roadSafety: {
    serialNumber: '018',
    dueInDays: 18,
    crew: ['anna', 'jonas', 'tom'],
    fields: {
      title: 'Verkehrssicherung Kreisstraße',
      client: 'Straßenmeisterei Lahntal',
      description:
        'Dürre Eschen am Straßenrand entnehmen. Den Termin für die Sperrung nennt das Büro.',
    },
  },
} satisfies Record<string, DemoOrder>;

export type OrderName = keyof typeof orders;
export const DEMO_ORDERS: Record<OrderName, DemoOrder> = orders;
