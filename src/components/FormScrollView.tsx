import {useRef, type PropsWithChildren} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import ScreenScrollView from './ScreenScrollView';

/** For a screen that ends in a short form. Keeps that form in view when the keyboard opens. */
const FormScrollView = ({children}: PropsWithChildren) => {
  const scrollView = useRef<ScrollView>(null);
  const previousHeight = useRef(0);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.height < previousHeight.current) {
      scrollView.current?.scrollToEnd();
    }
    previousHeight.current = layout.height;
  }

  return (
    <ScreenScrollView ref={scrollView} onLayout={handleLayout}>
      {children}
    </ScreenScrollView>
  );
};

export default FormScrollView;
