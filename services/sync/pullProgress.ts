import type { UserContext } from '@/services/context';
import type { Order } from '@/types/models';

export async function pullProgress(context: UserContext, orders: Order[]): Promise<void> {}
