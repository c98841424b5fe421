import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref: Ref<View> };

/**
 * A FlashList cell that passes layout events to its current handler. FlashList's handler is bound
 * to the row index, and throws if an event arrives after the list has shrunk below that index.
 */
export default function ListCell({ index: _index, onLayout, ...props }: Props) {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
