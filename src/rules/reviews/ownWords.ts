export type DatedText = { date: string; text: string };

/** A period's labels, its answers to one prompt, or its notes. `latest` is newest first. */
export type WordGroup = { key: string; title: string; count: number; latest: DatedText[] };

export type WordRow =
  | { kind: 'group'; key: string; group: WordGroup; isUnfolded: boolean }
  | ({ kind: 'text'; key: string; isWhole: boolean; isLast: boolean } & DatedText);

/** Each group's heading and then its texts: the latest few, or all of them once it is unfolded. */
export function listWordRows(groups: WordGroup[], unfolded: WordGroup[]): WordRow[] {
  return groups.flatMap((group): WordRow[] => {
    const whole = unfolded.find(({ key }) => key === group.key);
    const texts = (whole ?? group).latest;
    return [
      { kind: 'group', key: group.key, group, isUnfolded: !!whole },
      ...texts.map((text, index): WordRow => ({
        kind: 'text',
        key: `${index}:${group.key}`,
        isWhole: !!whole,
        isLast: index === texts.length - 1,
        ...text
      }))
    ];
  });
}
