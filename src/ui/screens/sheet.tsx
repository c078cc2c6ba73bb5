import { useCloseScreen } from '../navigation/use-close-screen';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

export type SheetProps = Omit<SheetFrameProps, 'onClose'>;

/** The screen of a route under `sheets/`. An editor uses `EditorSheet` or `FormSheet`. */
export function Sheet(props: SheetProps) {
  const closeScreen = useCloseScreen();
  return <SheetFrame {...props} onClose={closeScreen} />;
}
