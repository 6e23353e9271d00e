import { splitLines } from '../model/keys.ts';
import type { Random } from '../random.ts';

/** Makes the texts that users type. Each is unique in its run, so a final value names the action that wrote it. */
export class Labels {
  private readonly random: Random;
  private labelCount = 0;

  constructor(random: Random) {
    this.random = random;
  }

  createLabel(prefix: string) {
    this.labelCount += 1;
    return `${prefix}${this.labelCount}`;
  }

  /** Returns `elements` with one element inserted, replaced or removed. */
  editList(elements: string[], prefix: string) {
    const edit = elements.length === 0 ? 'insert' : this.random.pickKey({ insert: 2, replace: 1, remove: 1 });
    const index = this.random.drawInteger(elements.length + (edit === 'insert' ? 1 : 0));
    if (edit === 'remove') return elements.toSpliced(index, 1);
    return elements.toSpliced(index, edit === 'replace' ? 1 : 0, this.createLabel(prefix));
  }

  editNote(note: string | null | undefined) {
    return this.editList(splitLines(note), 'line').join('\n');
  }
}
