import { Switch, View } from 'react-native';

import { useColors } from '../theme/use-colors';
import { Row, type RowProps } from './row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'leading' | 'badge' | 'isMonospace' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <View>
          <Switch
            aria-label={rowProps.title}
            value={value}
            disabled={isDisabled}
            onValueChange={onChange}
            thumbColor={colors.onColor}
            trackColor={{ false: colors.outline, true: colors.switchTrack }}
          />
        </View>
      }
    />
  );
}
