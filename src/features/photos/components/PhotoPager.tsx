import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/context';
import type { PagerHandle, PagerProps } from '@/services/pager';

/** The native pager makes a view for every page, so a long list is paged a stretch at a time. */
const PAGES_EACH_SIDE = 40;

interface Props extends Pick<
  PagerProps,
  'position' | 'scrollEnabled' | 'onMovingChange' | 'testID'
> {
  assetIds: string[];
  index: number;
  onTurn(assetId: string): void;
  /** Called only for the current page and its neighbors. */
  renderPage(assetId: string, index: number): ReactNode;
}

export function PhotoPager({ assetIds, ...props }: Props): ReactNode {
  const [middle, setMiddle] = useState(props.index);
  if (Math.abs(props.index - middle) >= PAGES_EACH_SIDE) setMiddle(props.index);

  const start = Math.max(0, middle - PAGES_EACH_SIDE);
  const stretch = assetIds.slice(start, middle + PAGES_EACH_SIDE + 1);
  // The native pager loses its place when its pages change, so other pages get a new pager.
  return <Stretch key={stretch.join()} assetIds={stretch} start={start} {...props} />;
}

function Stretch({
  assetIds,
  start,
  index,
  onTurn,
  renderPage,
  ...pagerProps
}: Props & { start: number }): ReactNode {
  const { Pager } = useServices();
  const page = index - start;
  const [initialPage] = useState(page);
  const pager = useRef<PagerHandle>(null);
  const pageInView = useRef(page);
  const { position, onMovingChange } = pagerProps;

  useEffect(() => position?.set(initialPage), [position, initialPage]);
  // A pager that is replaced in mid-slide never says that it has come to rest.
  useEffect(() => () => onMovingChange?.(false), [onMovingChange]);

  useEffect(() => {
    if (pageInView.current === page) return;
    pageInView.current = page;
    position?.set(page);
    pager.current?.jumpTo(page);
  }, [page, position]);

  return (
    <Pager
      {...pagerProps}
      ref={pager}
      initialPage={initialPage}
      style={styles.fill}
      onPageChange={(newPage) => {
        pageInView.current = newPage;
        const assetId = assetIds[newPage];
        if (assetId) onTurn(assetId);
      }}
    >
      {assetIds.map((assetId, number) => (
        <View key={assetId} collapsable={false} aria-hidden={number !== page} style={styles.page}>
          {Math.abs(number - page) <= 1 && renderPage(assetId, start + number)}
        </View>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%', overflow: 'hidden' },
});
