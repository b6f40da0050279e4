import { useState } from 'react';

/** Pages a list that is already loaded, so that a long one does not render at once. */
export function useVisibleCount(pageSize: number) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return { visibleCount, showMore: () => setVisibleCount(visibleCount + pageSize) };
}
