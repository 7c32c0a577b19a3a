import { useRef } from 'react';

/** Brings one of a Page's children into view. Give the Page `scrollRef` and that child `targetRef`. */
export function useScrollTarget() {
  const scrollRef = useRef(null);
  const targetRef = useRef(null);
  // Measured when needed: on the web, onLayout is silent when a view only moves.
  const reveal = () => targetRef.current?.measure((_x, y) => scrollRef.current?.scrollTo({ y }));
  return { scrollRef, targetRef, reveal };
}
