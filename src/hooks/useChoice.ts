import { useState } from 'react';

/** Which of `items` is chosen: the one last tapped or last added, and `preferred` until then. */
export function useChoice<Item extends { id: string }>(
  items: Item[] | undefined,
  preferred: Item | undefined,
): [chosen: Item | undefined, choose: (id: string) => void] {
  const [chosenId, setChosenId] = useState<string>();
  const [known, setKnown] = useState(items);

  if (items !== known) {
    setKnown(items);
    const added =
      known && items?.find(item => !known.some(({ id }) => id === item.id));
    if (added) {
      setChosenId(added.id);
    }
  }
  return [items?.find(({ id }) => id === chosenId) ?? preferred, setChosenId];
}
