import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles } from '../../../hooks/themedStyles';
import type { CollapsingControls } from '../useCollapsingControls';

interface Props {
  collapsing: CollapsingControls;
  /** They slide under the top bar, and the children take their room. */
  controls: ReactNode;
}

export function CollapsingFrame({ collapsing, controls, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { progress, height, measure, show } = collapsing;
  // The list takes its full height in one step and then only slides, so that it is not laid out for each frame.
  const slide = useAnimatedStyle(() => ({
    marginBottom: progress.get() > 0 ? -height.get() : 0,
    transform: [{ translateY: -height.get() * progress.get() }],
  }));
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.window}>
      <Animated.View style={[styles.fill, slide]}>
        <View onLayout={measure} onFocus={show}>
          {controls}
        </View>
        <View style={styles.fill}>{children}</View>
      </Animated.View>
      <Animated.View style={[styles.edge, fade]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: palette.hairline },
}));
