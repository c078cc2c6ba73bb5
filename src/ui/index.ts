export { Chip, MenuChip } from './controls/chip';
export { ChipRail } from './controls/chip-rail';
export type { Option } from './controls/choice';
export { Menu, MoreMenu } from './controls/menu';
export { SearchField } from './controls/search-field';
export { SegmentedControl } from './controls/segmented-control';
export { Banner } from './feedback/banner';
export { useAlert, useConfirm } from './feedback/dialogs';
export { QueryRow } from './feedback/query-row';
export { QueryView } from './feedback/query-view';
export { SkeletonBlock, SkeletonRows } from './feedback/skeleton';
export {
  EmptyState,
  ErrorState,
  NoResultsState,
  NotFoundState,
  StateIcon,
} from './feedback/states';
export { showErrorToast, showToast } from './feedback/toast';
export { DateRow, OptionalDateRow } from './forms/date-row';
export { DeleteRow } from './forms/delete-row';
export { FieldError } from './forms/field-error';
export { Input } from './forms/input';
export { InputRow } from './forms/input-row';
export { PickerRow } from './forms/picker-row';
export { PickerSheet, type PickerOption } from './forms/picker-sheet';
export { SelectRow } from './forms/select-row';
export { TagsField } from './forms/tags-field';
export { TextField } from './forms/text-field';
export { TextPrompt } from './forms/text-prompt';
export { Card } from './lists/card';
export type { ListSection } from './lists/flatten-sections';
export { GroupedList } from './lists/grouped-list';
export { Hero } from './lists/hero';
export { Row } from './lists/row';
export { RowFrame } from './lists/row-frame';
export { Footnote, Section, SectionHeader } from './lists/section';
export { SwitchRow } from './lists/switch-row';
export { useCloseScreen } from './navigation/use-close-screen';
export { Badge, type BadgeProps } from './primitives/badge';
export { Button } from './primitives/button';
export { playResultHaptic, playSelectionHaptic } from './primitives/haptics';
export { IconButton } from './primitives/icon-button';
export type { IconName } from './primitives/icon-symbols';
export { IconTile } from './primitives/icon-tile';
export { PressableScale } from './primitives/pressable-scale';
export { SystemIcon } from './primitives/system-icon';
export { Text } from './primitives/text';
export { ContentColumn } from './screens/content-layout';
export { EditorSheet, useEditorAction, type SaveResult } from './screens/editor-sheet';
export { ErrorBoundaryView } from './screens/error-boundary-view';
export { FormSheet } from './screens/form-sheet';
export { ModalSheet } from './screens/modal-sheet';
export { QueryScreen } from './screens/query-screen';
export { CanvasScreen, ListScreen, Screen } from './screens/screen';
export { Sheet } from './screens/sheet';
export { useSave } from './screens/use-save';
export type { HeaderAction, MenuItem } from './system-controls/system-controls';
export * from './theme/tokens';
export type { Tone } from './theme/tone';
export { useColors } from './theme/use-colors';
export { useIsLargeText } from './theme/use-is-large-text';
export { UiProvider } from './ui-provider';
