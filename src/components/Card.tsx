import {StyleSheet, View, type ViewProps} from 'react-native';
import {radii, spacing, useAppTheme} from '../theme';

const Card = ({style, ...viewProps}: ViewProps) => {
  const {colors, cardShadow} = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {backgroundColor: colors.surface, boxShadow: cardShadow},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
});

export default Card;
