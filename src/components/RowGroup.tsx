import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import Card from './Card';

/** A card of a few rows with dividers. A long list uses `CardListItem` in a FlatList. */
const RowGroup = ({children}: PropsWithChildren) => (
  <Card style={styles.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
});

export default RowGroup;
