import type { EnvGroup } from '@/domain/records/env-group';
import { isSameName } from '@/db/repositories/unique-name';
import { DEFAULT_GROUP_NAME } from '@/operations/variables/default-group';
import { SelectRow, type Option } from '@/ui';

interface GroupFieldProps {
  label: string;
  groups: readonly EnvGroup[];
  /** Null is the default group, whether or not it exists yet. */
  value: string | null;
  onChange: (envGroupId: string | null) => void;
}

export function GroupField({ groups, value, ...rowProps }: GroupFieldProps) {
  const defaultGroup = groups.find(({ name }) => isSameName(name, DEFAULT_GROUP_NAME));
  const options: Option<string | null>[] = groups.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (!defaultGroup) options.unshift({ value: null, label: DEFAULT_GROUP_NAME });
  return <SelectRow {...rowProps} options={options} value={value ?? defaultGroup?.id ?? null} />;
}
