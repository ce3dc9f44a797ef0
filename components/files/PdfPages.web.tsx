import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { space } from '@/constants/layout';
import { loadPdf, pagesOf } from '@/lib/media/browser-pdf';

import { PageCanvas } from './PageCanvas';
import { PageNumber } from './PageNumber';
import { Spinner } from './Spinner';
import { Turned } from './Turned';
import type { PdfPagesProps } from './viewing';
import { Zoomable } from './Zoomable';

const PAGE_WIDTH = 820;
/** Pages are drawn at one of two widths, so that a pinch does not redraw them at every step. */
const DRAWN_WIDTH = { plain: 1200, fine: 2400 };

export function PdfPages({
  uri,
  frame,
  zoom,
  onZoom,
  quarterTurns,
  password,
  onLocked,
  onFail,
}: PdfPagesProps): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const report = useEffectEvent((error: Error) =>
    error.name === 'PasswordException' ? onLocked() : onFail(),
  );

  useEffect(() => {
    let wanted = true;
    const loading = loadPdf(uri, password);
    loading.then(pagesOf).then(
      (loaded) => wanted && setPages(loaded),
      (error: Error) => wanted && report(error),
    );
    return () => {
      wanted = false;
      loading.then(
        (task) => task.destroy(),
        () => null,
      );
    };
  }, [uri, password]);

  if (!pages) return <Spinner />;

  const width = Math.min(frame.width, PAGE_WIDTH);
  const detail = width * zoom * PixelRatio.get() > DRAWN_WIDTH.plain ? 'fine' : 'plain';
  return (
    <Zoomable frame={frame} width={width} zoom={zoom} onZoom={onZoom}>
      <View style={{ gap: space.sm * zoom }}>
        {pages.map((page) => (
          <View key={page.pageNumber}>
            <Turned shape={page.getViewport({ scale: 1 })} quarterTurns={quarterTurns}>
              <PageCanvas page={page} width={DRAWN_WIDTH[detail]} onFail={onFail} />
            </Turned>
            <PageNumber number={page.pageNumber} total={pages.length} />
          </View>
        ))}
      </View>
    </Zoomable>
  );
}
