import type { UserServices } from '@/services/session/userServices';

import type { Company } from '../company';
import type { Phone } from '../phone/phone';

export type OperationContext = Company & { phone: Phone; user: UserServices };

export interface Operation<Context = OperationContext> {
  /** The relative frequency. */
  weight: number;
  /** Resolves to false if the phone's state does not allow the operation. */
  run(context: Context): Promise<void | false>;
}

export type Operations<Context = OperationContext> = Record<string, Operation<Context>>;

/** Runs one operation that is possible in `context`, and returns its name. */
export async function runRandomOperation<Context extends Company>(
  operations: Operations<Context>,
  context: Context,
): Promise<string> {
  const weightedEntries = Object.entries(operations).flatMap((entry) =>
    Array.from({ length: entry[1].weight }, () => entry),
  );
  for (;;) {
    const [name, operation] = context.random.pickItem(weightedEntries)!;
    if ((await operation.run(context)) !== false) return name;
  }
}
