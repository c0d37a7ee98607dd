import {createHash} from 'node:crypto';

/** Chance that follows from a seed. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  below(limit: number): number {
    return (
      createHash('sha256').update(`${this.seed}/${this.throws++}`).digest().readUInt32BE() % limit
    );
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({item, place: this.below(2 ** 32)}))
      .sort((a, b) => a.place - b.place)
      .map(({item}) => item);
  }

  /** Draws every item once before any comes again. */
  inTurns<Item>(items: readonly Item[]): () => Item {
    const left: Item[] = [];
    return () => {
      if (left.length === 0) {
        left.push(...this.shuffled(items));
      }
      return left.pop()!;
    };
  }

  /** Draws from a deck with this many of each card, so that even a short run meets the rare ones. */
  deck<Card extends string>(counts: Record<Card, number>): () => Card {
    return this.inTurns(
      Object.entries<number>(counts).flatMap(([card, count]) => Array(count).fill(card)),
    );
  }
}
