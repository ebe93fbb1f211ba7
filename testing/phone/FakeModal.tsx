import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** The root view or a modal. Either can present one modal at a time on iOS. */
const PresenterContext = createContext({ isPresenting: false });

/** Replaces the preset's `Modal`, which sends no `onDismiss` and presents without limit. */
export function FakeModal({ visible = true, onDismiss, onRequestClose, children }: ModalProps) {
  const presenter = useContext(PresenterContext);
  const [nestedPresenter] = useState({ isPresenting: false });
  const [wasVisible, setWasVisible] = useState(false);

  const updateVisibility = useEffectEvent(() => {
    setWasVisible(visible);
    if (wasVisible && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
  });
  useEffect(() => updateVisibility(), [visible]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') {
      return undefined;
    }
    if (presenter.isPresenting) {
      throw new Error('iOS cannot present a Modal while a sibling Modal is visible');
    }
    presenter.isPresenting = true;
    return () => {
      presenter.isPresenting = false;
    };
  }, [presenter, visible]);

  return visible ? (
    <PresenterContext value={nestedPresenter}>
      <View testID="modal" {...{ onRequestClose }}>
        {children}
      </View>
    </PresenterContext>
  ) : null;
}
