import { Modal } from 'react-native';

import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** A sheet that is not a route. It is open while mounted, and can present over another sheet. */
export function ModalSheet(props: SheetFrameProps) {
  return (
    <Modal
      aria-label={props.title}
      animationType="slide"
      presentationStyle="pageSheet"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}
