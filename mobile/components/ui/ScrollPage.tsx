import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

/** Leaves room for a field's label above it. */
const SCROLL_MARGIN = 48;

type ScrollToView = (view: ComponentRef<typeof View>) => void;

const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** A phone scrolls only to a focused text input, so other controls ask the page to. */
export function useScrollToView(): ScrollToView | null {
  return use(ScrollToViewContext);
}

interface ScrollPageProps {
  onRefresh?: () => Promise<unknown>;
  /** Full-width content above the readable column. */
  header?: ReactNode;
  children: ReactNode;
}

export function ScrollPage({ onRefresh, header, children }: ScrollPageProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN }),
    );
  }, []);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <ScrollToViewContext value={scrollToView}>
        <View ref={contentRef} collapsable={false}>
          {header}
          <View className="w-full max-w-column gap-4 self-center p-4">{children}</View>
        </View>
      </ScrollToViewContext>
    </ScrollView>
  );
}
