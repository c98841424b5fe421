/** How often each operation, fault and outcome occurred, so that a run shows what it covered. */
export class Counters {
  private readonly counts = new Map<string, number>();

  increment(name: string): void {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  }

  format(): string {
    const lines = [...this.counts].map(([name, count]) => `  ${name}: ${count}`);
    return lines.sort().join('\n');
  }
}
