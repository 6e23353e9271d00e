import Drum from 'lucide-react-native/icons/drum';
import Guitar from 'lucide-react-native/icons/guitar';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { RADIUS } from '../../ui/tokens.ts';

/** Three overlapping instruments, sized for the `illustration` of an `EmptyState`. */
export function BandIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.leftCircle]}>
        <Icon icon={Guitar} size={30} color="accent" />
      </View>
      <View style={[styles.circle, styles.rightCircle]}>
        <Icon icon={Drum} size={30} color="accent" />
      </View>
      <View style={[styles.circle, styles.topCircle]}>
        <Icon icon={MicVocal} size={30} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { width: 120, height: 120 },
  circle: {
    position: 'absolute',
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  leftCircle: { top: 44, left: -6 },
  rightCircle: { top: 44, right: -6 },
  topCircle: { top: -10, left: 26, backgroundColor: colors.accent },
}));
