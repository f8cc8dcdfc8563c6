import { useEffect, useState } from 'react';

import { afterPaint } from '@/utils/afterPaint';

/** False until the component's first frame has been drawn. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return isPainted;
}
