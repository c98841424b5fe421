import type { UserContext } from '@/services/context';

export async function pullChat(context: UserContext): Promise<void> {}
