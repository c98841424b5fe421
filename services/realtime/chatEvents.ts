import type { UserContext } from '@/services/context';

export function subscribeToChatEvents(context: UserContext, requestSync: () => void): void {}
