import { createContext, memo, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

interface DetectorProps extends Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'touchAction'> {
  style?: StyleProp<ViewStyle>;
}

const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return use(ContentContext);
}

const Detector = memo(function Detector({ style, ...props }: DetectorProps): ReactElement {
  return (
    <GestureDetector {...props}>
      <View collapsable={false} style={style}>
        <Content />
      </View>
    </GestureDetector>
  );
});

/**
 * A view that detects `gesture`. `GestureDetector` reconfigures its native handlers on every render, so
 * `children`, which change on every step of a drag, bypass it through a context.
 */
export function GestureArea({ children, ...props }: DetectorProps & { children: ReactNode }): ReactElement {
  return (
    <ContentContext value={children}>
      <Detector {...props} />
    </ContentContext>
  );
}
