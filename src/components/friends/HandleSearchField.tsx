import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme';
import AppTextInput from '../AppTextInput';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';

const LABEL = 'Search by exact handle';

interface HandleSearchFieldProps {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

const HandleSearchField = ({
  value,
  onChange,
  onSubmit,
}: HandleSearchFieldProps) => (
  <Card style={styles.field}>
    <Icon name="magnify" size={24} color="onSurfaceVariant" />
    <AppTextInput
      aria-label={LABEL}
      placeholder={LABEL}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit()}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      enablesReturnKeyAutomatically
      style={styles.input}
    />
    {value !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChange('')}
      />
    )}
  </Card>
);

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  input: {flex: 1, minWidth: 0, minHeight: 52},
});

export default HandleSearchField;
