import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { AVATAR_COLORS, FONT_FAMILIES, RADIUS, SPACING, type ColorName } from './tokens.ts';

const MAX_STACK_LENGTH = 4;
const HASH_BASE = 33;
const HASH_MODULUS = 1009;

function hashName(name: string): number {
  return [...name].reduce(
    (value, character) => (value * HASH_BASE + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

function getInitial(name: string): string {
  const [firstCharacter = ''] = name.normalize().trim();
  return firstCharacter.toUpperCase();
}

interface AvatarProps {
  name: string;
  /** Gives the people of one group different colors. Defaults to a hash of `name`. */
  colorIndex?: number;
  size?: number;
  /** A person is a circle and a band is a square. */
  shape?: 'circle' | 'square';
}

/** The initial of `name` on a color. Hidden from screen readers. */
export function Avatar({ name, colorIndex, size = 44, shape = 'circle' }: AvatarProps): ReactElement {
  const fill = AVATAR_COLORS.fills[(colorIndex ?? hashName(name)) % AVATAR_COLORS.fills.length];
  const borderRadius = shape === 'circle' ? RADIUS.pill : size * 0.29;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  people: readonly Pick<AvatarProps, 'name' | 'colorIndex'>[];
  /** The color behind the stack, which separates the avatars. */
  ringColor?: ColorName;
}

/** Overlapping avatars for the first four of `people`. */
export function AvatarStack({ people, ringColor = 'background' }: AvatarStackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {people.slice(0, MAX_STACK_LENGTH).map((person, index) => (
        <View
          key={index}
          style={[styles.ring, index > 0 && styles.overlap, { backgroundColor: colors[ringColor] }]}
        >
          <Avatar {...person} size={30} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONT_FAMILIES.bold, color: AVATAR_COLORS.text },
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: RADIUS.pill },
  overlap: { marginLeft: -SPACING.sm },
});
