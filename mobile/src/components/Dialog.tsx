import type { ReactNode } from 'react';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

export interface DialogProps {
  visible: boolean;
  label: string;
  onDismiss: () => void;
  /** Called once it has left the screen: iOS cannot open another modal before then. */
  onHidden: () => void;
  children: ReactNode;
}

export default function Dialog({ visible, onDismiss, onHidden, children }: DialogProps): ReactNode {
  return (
    <Modal
      isVisible={visible}
      animationIn={useReducedMotion() ? 'fadeIn' : 'zoomIn'}
      animationOut="fadeOut"
      animationInTiming={180}
      animationOutTiming={120}
      useNativeDriver
      useNativeDriverForBackdrop
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}>
      {children}
    </Modal>
  );
}
