import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Holds a screen's buttons at the bottom of its scroll view. */
const FormFooter = ({children}: PropsWithChildren) => (
  <View style={styles.footer}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {marginTop: 'auto', paddingTop: spacing.xs, gap: spacing.sm},
});

export default FormFooter;
