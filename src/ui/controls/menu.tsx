import { IconCircle } from '../primitives/icon-button';
import { useSystemControls, type MenuProps } from '../system-controls/system-controls';

/** A system menu, anchored to its trigger. */
export function Menu(props: MenuProps) {
  const controls = useSystemControls();
  return <controls.Menu {...props} />;
}

export function MoreMenu({ label, items }: Omit<MenuProps, 'children'>) {
  return (
    <Menu label={label} items={items}>
      <IconCircle icon="more" color="secondaryText" />
    </Menu>
  );
}
