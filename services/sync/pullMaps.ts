import type { UserContext } from '@/services/context';
import type { Order } from '@/types/models';

export async function pullMaps(context: UserContext, orders: Order[]): Promise<void> {}
