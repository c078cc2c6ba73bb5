import { StyleSheet, View } from 'react-native';

import type { DateRange } from '@/domain/dates/calendar-date';
import type { CostOverview } from '@/operations/costs/load-cost-overview';
import { DateRow, MenuChip, Section, SegmentedControl, spacing, type Option } from '@/ui';

import { setRangeEnd, setRangeStart, type CostSelection, type RangePreset } from './cost-selection';

const PRESET_OPTIONS: Option<RangePreset>[] = [
  { value: 'last30Days', label: '30 days' },
  { value: 'thisYear', label: 'This year' },
  { value: 'custom', label: 'Custom' },
];

interface CostFiltersProps {
  overview: CostOverview;
  selection: CostSelection;
  range: DateRange;
  onChange: (changes: Partial<CostSelection>) => void;
}

export function CostFilters({ overview, selection, range, onChange }: CostFiltersProps) {
  const projectOptions = overview.projects.map(({ id, name }) => ({ value: id, label: name }));
  const currencyOptions = [...overview.currencies]
    .sort()
    .map((code) => ({ value: code, label: code }));

  function changePreset(preset: RangePreset) {
    const customRange = selection.customRange ?? (preset === 'custom' ? range : null);
    onChange({ preset, customRange, month: null });
  }

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Range"
        options={PRESET_OPTIONS}
        value={selection.preset}
        onChange={changePreset}
      />
      {selection.preset === 'custom' && (
        <Section>
          <DateRow
            label="From"
            value={range.start}
            onChange={(start) =>
              onChange({ customRange: setRangeStart(range, start), month: null })
            }
          />
          <DateRow
            label="To"
            value={range.end}
            onChange={(end) => onChange({ customRange: setRangeEnd(range, end), month: null })}
          />
        </Section>
      )}
      <View style={styles.chips}>
        <MenuChip
          label="Project"
          options={[{ value: null, label: 'All projects' }, ...projectOptions]}
          value={selection.projectId}
          isActive={selection.projectId !== null}
          onChange={(projectId) => onChange({ projectId })}
        />
        <MenuChip
          label="Currency"
          options={[{ value: null, label: 'All currencies' }, ...currencyOptions]}
          value={selection.currency}
          isActive={selection.currency !== null}
          onChange={(currency) => onChange({ currency })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, marginBottom: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
