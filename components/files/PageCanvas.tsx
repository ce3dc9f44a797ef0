import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { drawPage } from '@/lib/media/browser-pdf';

interface Props {
  page: PDFPageProxy;
  /** In pixels. */
  width: number;
  onFail(): void;
}

/** A PDF page in a browser. It is drawn only while in view, so a long document costs no more memory. */
export function PageCanvas({ page, width, onFail }: Props): ReactElement {
  const paper = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    let inView = false;
    function show(canvas: HTMLCanvasElement): void {
      canvas.style.cssText = 'display: block; width: 100%; height: 100%';
      if (inView) paper.current?.replaceChildren(canvas);
    }
    const observer = new IntersectionObserver((changes) => {
      inView = changes.at(-1)?.isIntersecting ?? false;
      if (inView) drawPage(page, width).then(show, () => inView && fail());
      else paper.current?.replaceChildren();
    });
    if (paper.current) observer.observe(paper.current);
    return () => {
      inView = false;
      observer.disconnect();
    };
  }, [page, width]);

  return <div ref={paper} style={{ height: '100%', background: 'white' }} />;
}
