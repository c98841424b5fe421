import type { Schemas } from '@/scripts/lib/apiClient';

import { type DemoContext, getPastTime, type PastTime, uploadDemoPhoto } from './context';
import type { UserName } from './people';

type DemoMessage = [author: UserName, PastTime, text: string, photoName?: string];
/** The sequence number up to which each member has read. */
type ReadCursors = Partial<Record<UserName, number>>;

const TEAM_MESSAGES: DemoMessage[] = [
  ['anna', [2, '16:20'], 'Denkt bitte daran, eure Woche einzureichen.'],
  ['lena', [2, '16:34'], 'Ist erledigt.'],
  ['anna', [1, '17:05'], 'Ab morgen ist Emil bei uns. Wir treffen uns um 6:30 Uhr am Hof.'],
  ['marek', [1, '17:21'], 'Willkommen, Emil! Ich bringe Brötchen mit.'],
  ['anna', [0, '06:10'], 'Am Nachmittag sind Sturmböen gemeldet. Ab 15 Uhr fällt niemand mehr.'],
];

const THINNING_MESSAGES: DemoMessage[] = [
  ['marek', [1, '14:02'], 'Gasse 2 ist am Bach sehr weich. Ich lege Reisig auf.'],
  ['anna', [0, '09:12'], 'Der Holz-Lkw kommt um 14 Uhr. Haltet den oberen Weg frei.'],
  ['jonas', [0, '11:41'], 'Mache ich. Die Gassen 3 bis 5 sind fertig.'],
  ['marek', [0, '11:48'], 'Das Polter ist bereit zur Abfuhr.', 'second-log-pile'],
];

const PLANTING_MESSAGES: DemoMessage[] = [
  ['lena', [1, '10:15'], 'Die Wuchshüllen reichen noch bis morgen Mittag.'],
  ['anna', [1, '10:32'], 'Ich hole morgen früh 500 Stück.'],
];

const DIRECT_MESSAGES: DemoMessage[] = [
  ['jonas', [1, '15:40'], 'Ich brauche morgen früh Diesel.'],
  ['anna', [1, '15:47'], 'Der Tankwagen ist um 7 Uhr an der Schranke.'],
  ['jonas', [0, '07:25'], 'Danke, der Tank ist voll.'],
];

async function loadConversation(
  context: DemoContext,
  conversationId: string,
  messages: DemoMessage[],
  cursors: ReadCursors,
): Promise<void> {
  for (const [author, time, text, photoName] of messages) {
    await context.clients[author].emitEvent('message:send', {
      id: crypto.randomUUID(),
      conversationId,
      text,
      photoUrl: photoName && (await uploadDemoPhoto(context, author, photoName)),
      sentAt: getPastTime(context, time),
    });
  }
  for (const [name, sequenceNumber] of Object.entries(cursors)) {
    await context.clients[name as UserName].emitEvent('message:read', {
      conversationId,
      sequenceNumber,
    });
  }
}

export async function loadChats(context: DemoContext): Promise<void> {
  const { clients, orderIds } = context;
  const directChat = await clients.anna.post<Schemas['Conversation']>('/conversations', {
    userId: clients.jonas.user.id,
  });
  await loadConversation(context, orderIds.planting, PLANTING_MESSAGES, {
    anna: 2,
    jonas: 2,
    lena: 2,
  });
  await loadConversation(context, clients.anna.user.teamId, TEAM_MESSAGES, {
    anna: 5,
    jonas: 3,
    marek: 5,
    lena: 5,
    tom: 2,
    emil: 5,
  });
  await loadConversation(context, directChat.id, DIRECT_MESSAGES, { anna: 2, jonas: 3 });
  await loadConversation(context, orderIds.thinning, THINNING_MESSAGES, {
    anna: 3,
    jonas: 3,
    marek: 4,
  });
}
