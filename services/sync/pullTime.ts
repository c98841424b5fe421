import type { UserContext } from '@/services/context';

export async function pullTime(context: UserContext): Promise<void> {}
