import type { Anniversary } from '@/lib/records/anniversaries';

export const anniversaryKindLabels = {
  birthday: { name: 'Birthday', icon: 'cake-variant-outline' },
  anniversary: { name: 'Anniversary', icon: 'heart-outline' },
  other: { name: 'Other', icon: 'star-outline' }
} as const satisfies Record<Anniversary['kind'], object>;
