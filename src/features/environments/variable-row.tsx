import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Variable } from '@/domain/records/variable';
import { hasSecretValue } from '@/domain/variables/detect-secret';
import type { VariableLocator } from '@/operations/variables/load-variable-editor-data';
import { Row, type BadgeProps } from '@/ui';

import { ValuePreview } from './value-preview';

interface VariableRowProps {
  variable: Variable;
  isHighlighted?: boolean;
  hasConflict?: boolean;
  trailing?: ReactNode;
}

export function openVariableEditor(locator: VariableLocator): void {
  router.navigate({ pathname: '/sheets/variable', params: { ...locator } });
}

function getWarning(variable: Variable, hasConflict?: boolean): BadgeProps | undefined {
  if (hasConflict) return { label: 'Conflict', tone: 'error' };
  const isExposed = hasSecretValue(variable);
  return isExposed ? { label: 'Not encrypted', tone: 'warning' } : undefined;
}

export function VariableRow({ variable, hasConflict, ...rowProps }: VariableRowProps) {
  return (
    <Row
      {...rowProps}
      title={variable.key}
      isMonospace
      subtitle={<ValuePreview variable={variable} />}
      badge={getWarning(variable, hasConflict)}
      onPress={() => openVariableEditor({ variableId: variable.id })}
    />
  );
}
