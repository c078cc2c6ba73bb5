import { StyleSheet, View } from 'react-native';

import { Input } from '../forms/input';
import { IconButton } from '../primitives/icon-button';
import { SystemIcon } from '../primitives/system-icon';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <SystemIcon name="search" color="secondaryText" />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon="cancel"
          color="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginRight: spacing.sm,
  },
});
