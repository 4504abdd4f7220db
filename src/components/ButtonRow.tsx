import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Button, {type ButtonProps} from './Button';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two equal buttons, which stack when a label needs more than half of the row. */
const ButtonRow = ({secondary, primary}: ButtonRowProps) => (
  <View style={styles.row}>
    <Button variant="tonal" {...secondary} style={styles.button} />
    <Button {...primary} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  button: {flexGrow: 1, minWidth: '47%'},
});

export default ButtonRow;
