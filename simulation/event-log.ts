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

/** Counts events, and keeps them in order. */
export class EventLog {
  readonly trace: string[] = [];
  readonly counts = new Map(CATEGORIES.map((category) => [category, new Map<string, number>()]));

  countEvent(category: Category, name: string, count = 1) {
    const countsByName = this.counts.get(category)!;
    countsByName.set(name, (countsByName.get(name) ?? 0) + count);
  }

  /** Counts an event and appends it to the trace. */
  recordEvent(category: Category, name: string, detail = '') {
    this.countEvent(category, name);
    this.trace.push(`${category} ${name} ${detail}`);
  }

  addCounts(counts: EventLog['counts']) {
    for (const [category, countsByName] of counts) {
      for (const [name, count] of countsByName) this.countEvent(category, name, count);
    }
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
