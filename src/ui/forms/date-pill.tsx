import { formatDate } from '@/domain/dates/format-date';
import { useDependencies } from '@/platform/dependencies-context';

import { ValuePill } from './value-pill';

export function DatePill({ value, hasError }: { value: string; hasError: boolean }) {
  const { locale } = useDependencies().localization;
  return <ValuePill text={formatDate(value, locale)} color={hasError ? 'error' : 'text'} />;
}
