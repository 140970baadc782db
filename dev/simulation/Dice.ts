import { hash } from 'node:crypto';

/** Repeatable chance: dice with the same name roll the same numbers. */
export class Dice {
  private rolls = 0;

  constructor(private readonly name: string) {}

  /** Dice of their own for one actor, whose rolls then do not depend on how the others are scheduled. */
  for(actor: string): Dice {
    return new Dice(`${this.name} ${actor}`);
  }

  /** A whole number, both ends included. */
  between(least: number, most: number): number {
    const digest = hash('sha256', `${this.name} ${this.rolls++}`, 'buffer');
    return least + (digest.readUIntBE(0, 6) % (most - least + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.between(0, items.length - 1)];
    if (item === undefined) {
      throw new Error(`${this.name} has nothing to pick from`);
    }
    return item;
  }

  /** One of the outcomes, each as often as its percentage says, or else none. */
  outcome<Name extends string>(
    percentages: Record<Name, number>,
  ): Name | undefined {
    let roll = this.between(1, 100);
    for (const name in percentages) {
      roll -= percentages[name];
      if (roll <= 0) {
        return name;
      }
    }
    return undefined;
  }
}
