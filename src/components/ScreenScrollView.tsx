import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useContentStyle} from '../hooks/useContentStyle';
import {spacing} from '../theme';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with the standard margins and gap between cards. */
const ScreenScrollView = ({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) => {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        contentStyle,
        styles.content,
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});

export default ScreenScrollView;
