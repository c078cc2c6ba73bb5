import { useMemo, useState, type ReactNode } from 'react';

import { normalizeText } from '@/domain/search/normalize-text';

import type { Option } from '../controls/choice';
import { SearchField } from '../controls/search-field';
import { EmptyState, NoResultsState } from '../feedback/states';
import { GroupedList } from '../lists/grouped-list';
import { Row } from '../lists/row';
import { playSelectionHaptic } from '../primitives/haptics';
import { ModalSheet } from '../screens/modal-sheet';

export interface PickerOption<Value> extends Option<Value> {
  subtitle?: string;
  leading?: ReactNode;
}

export interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Says how to create an option when there is none. */
  emptyMessage?: string;
}

/** A searchable single-choice list. It is open while mounted. */
export function PickerSheet<Value extends string | null>(props: PickerSheetProps<Value>) {
  const { title, options, value, onChange, onClose, emptyMessage = '' } = props;
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => options.map((option) => normalizeText(`${option.label} ${option.subtitle ?? ''}`)),
    [options],
  );
  const searchText = normalizeText(query);
  const matches = options.filter((_, index) => searchIndex[index]?.includes(searchText));

  return (
    <ModalSheet title={title} onClose={onClose} hasList>
      <GroupedList
        header={
          options.length > 0 && (
            <SearchField
              label="Search options"
              placeholder="Search"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        sections={[{ key: 'options', items: matches }]}
        getKey={(option) => String(option.value)}
        renderItem={(option) => (
          <Row
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            selectionRole="radio"
            isSelected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
              onClose();
            }}
          />
        )}
        placeholder={
          options.length > 0 ? (
            <NoResultsState query={query} />
          ) : (
            <EmptyState icon="list" title="Nothing to choose yet" message={emptyMessage} />
          )
        }
      />
    </ModalSheet>
  );
}
