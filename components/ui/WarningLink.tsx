import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS, TEXT_GROWTH } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A warning of one line, which leads to the screen that deals with it. */
export function WarningLink({ style, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={style}>
      <View style={styles.box}>
        <ListRow tone="warning" maxFontSizeMultiplier={TEXT_GROWTH.bar} {...row} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: CORNERS.card,
    borderColor: `${palette.warning}40`,
    backgroundColor: palette.warningTint,
  },
}));
