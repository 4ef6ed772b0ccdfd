import { useEffect, useMemo, useState } from 'react';
import { pageNarration, readingMs, type SubtitleRoom } from '@/domain/stage/subtitles';

export interface Subtitles {
  text: string;
  /** Counts from 0. */
  page: number;
  pageCount: number;
  isLastPage: boolean;
  /** After the last page comes the first. */
  turn: () => void;
}

/** Pages turn by themselves, since the performer's hands are busy, until one is turned by hand. */
export function useSubtitles(
  narration: string,
  { widthEm, lines }: SubtitleRoom,
  isPaused: boolean,
): Subtitles {
  const pages = useMemo(
    () => pageNarration(narration, { widthEm, lines }),
    [narration, widthEm, lines],
  );
  const start = { narration, page: 0, isByHand: false };
  const [place, setPlace] = useState(start);
  if (place.narration !== narration) setPlace(start);

  const page = Math.min(place.page, pages.length - 1);
  const isLastPage = page === pages.length - 1;
  const text = pages[page];

  useEffect(() => {
    if (isPaused || isLastPage || place.isByHand) return;
    const timer = setTimeout(() => setPlace({ ...place, page: place.page + 1 }), readingMs(text));
    return () => clearTimeout(timer);
  }, [isPaused, isLastPage, place, text]);

  return {
    text,
    page,
    pageCount: pages.length,
    isLastPage,
    turn: () => setPlace({ narration, page: isLastPage ? 0 : page + 1, isByHand: true }),
  };
}
