import {useCallback, useRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {useReducedMotion} from '../../contexts/ReducedMotionContext';
import {spacing} from '../../theme';

export type ScrollIntoView = (card: View | null) => void;

/**
 * Scrolls a whole card into view, and again when the keyboard shrinks the scroll view.
 * The system reveals only the focused input, without its error or suggestions.
 * `contentRef` belongs on a view that wraps all content.
 */
export function useScrollIntoView() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastCard = useRef<View>(null);
  const viewport = useRef({top: 0, height: 0});

  const scrollIntoView = useCallback<ScrollIntoView>(
    card => {
      lastCard.current = card;
      if (!card || !contentRef.current) {
        return;
      }
      card.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.xl - viewport.current.height;
        // For a card taller than the viewport, the system's position shows the input.
        if (minOffset <= top) {
          scrollViewRef.current?.scrollTo({
            y: Math.min(top, Math.max(minOffset, viewport.current.top)),
            animated: !isMotionReduced,
          });
        }
      });
    },
    [isMotionReduced],
  );

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({nativeEvent}) {
      viewport.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      const hasShrunk = nativeEvent.layout.height < viewport.current.height;
      viewport.current.height = nativeEvent.layout.height;
      if (hasShrunk) {
        scrollIntoView(lastCard.current);
      }
    },
  };

  return {scrollViewRef, scrollViewProps, contentRef, scrollIntoView};
}
