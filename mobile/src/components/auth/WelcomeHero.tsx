import type { LucideIcon } from 'lucide-react-native';
import Anvil from 'lucide-react-native/icons/anvil';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Wheat from 'lucide-react-native/icons/wheat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import IconDisc from '../common/IconDisc';

const GROUPS = [
  { name: 'agriculture', icon: Wheat },
  { name: 'industrial', icon: Coffee },
  { name: 'metals', icon: Anvil },
  { name: 'energy', icon: Flame },
] as const satisfies Array<{ name: string; icon: LucideIcon }>;

const CONTOUR_COUNT = 16;
const MIN_CONTOURS_HEIGHT = 56;

/** Below this window height the groups are left out, to keep the phone field in view. */
const MIN_HEIGHT_FOR_GROUPS = 660;

export default function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <Contours />
      <AppText role="heading" variant="display">
        {t('welcome.title')}
      </AppText>
      <AppText tone="secondary">{t('welcome.subtitle')}</AppText>
      {height >= MIN_HEIGHT_FOR_GROUPS ? (
        <View style={styles.groups}>
          {GROUPS.map(({ name, icon }) => (
            <View key={name} style={styles.group}>
              <IconDisc glyph={icon} />
              <AppText variant="micro" tone="secondary" align="center">
                {t(`welcome.groups.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      ) : null}
    </View>
  );
}

/** Layers of river silt, which is what "phù sa" means. Fills whatever height is spare. */
function Contours(): ReactElement {
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= MIN_CONTOURS_HEIGHT)}
      style={[styles.contours, hasRoom ? null : styles.hidden]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 260"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {Array.from({ length: CONTOUR_COUNT }, (_, index) => (
          <Path
            key={index}
            d={`M0 ${120 + index * 5} C120 ${-10 + index * 21} 230 ${220 + index * 2} 390 ${20 + index * 12}`}
            fill="none"
            stroke={colors.gold}
            strokeOpacity={0.9 - index * 0.055}
            strokeWidth={index === 0 ? 2 : 1}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm },
  contours: { flexGrow: 1, marginHorizontal: -spacing.lg },
  hidden: { opacity: 0 },
  groups: { flexDirection: 'row', paddingVertical: spacing.md },
  group: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
