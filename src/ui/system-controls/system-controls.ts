import type { ComponentType, ReactNode } from 'react';

import { createRequiredContext } from '@/platform/required-context';

import type { IconName } from '../primitives/icon-symbols';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: IconName;
  /** Set it on every item of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface MenuProps {
  /** The trigger's accessibility label. */
  label: string;
  items: readonly MenuItem[];
  /** The trigger's face. It must not be pressable itself. */
  children: ReactNode;
}

export type HeaderAction = { label: string; icon: IconName } & (
  { onPress: () => void; isDisabled?: boolean } | { items: readonly MenuItem[] }
);

export interface HeaderProps {
  title: string;
  /** `large` on a tab's first screen; `hidden` when the content begins with its own heading. */
  titleStyle?: 'large' | 'inline' | 'hidden';
  actions?: readonly HeaderAction[];
  /** Keeps content that does not scroll from extending under a translucent bar. */
  isOpaque?: boolean;
}

export interface DatePickerProps {
  label: string;
  /** A `YYYY-MM-DD` date in the user's calendar. */
  value: string;
  onChange: (value: string) => void;
  hasError: boolean;
}

interface AlertButton {
  label: string;
  style?: 'default' | 'cancel' | 'destructive';
}

export interface AlertProps {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  buttons: readonly AlertButton[];
  /** Receives null when the alert is dismissed without a button. */
  onClose: (buttonIndex: number | null) => void;
}

/** The controls that the operating system draws. An entry point supplies them. */
export interface SystemControls {
  /** Presents the tabs, full-screen routes, and each route under `sheets/` as a sheet. */
  RootStack: ComponentType;
  Tabs: ComponentType;
  TabStack: ComponentType;
  Header: ComponentType<HeaderProps>;
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Shown once, when it mounts. */
  Alert: ComponentType<AlertProps>;
}

export const [SystemControlsContext, useSystemControls] =
  createRequiredContext<SystemControls>('SystemControlsContext');
