const CATEGORIES = [
  'action',
  'fault',
  'network',
  'accepted',
  'rejected',
  'upload',
  'outcome',
  'check',
] as const;

type Category = (typeof CATEGORIES)[number];

/** Counts the events of all runs, and keeps those of the current run in order. */
export class EventLog {
  trace: string[] = [];
  private readonly counts = new Map(CATEGORIES.map((category) => [category, new Map<string, number>()]));

  countEvent(category: Category, name: string, count = 1) {
    const countsByName = this.counts.get(category)!;
    countsByName.set(name, (countsByName.get(name) ?? 0) + count);
  }

  /** Counts an event and appends it to the trace. */
  recordEvent(category: Category, name: string, detail = '') {
    this.countEvent(category, name);
    this.trace.push(`${category} ${name} ${detail}`);
  }

  formatCounts() {
    return [...this.counts]
      .map(([category, countsByName]) => {
        const entries = [...countsByName].map(([name, count]) => `${name} ${count}`);
        return `${category}: ${entries.sort().join(', ')}`;
      })
      .join('\n\n');
  }
}
