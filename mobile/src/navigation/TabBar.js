import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { Wordmark } from '../components/art/Wordmark';
import { Icon, Text, Touchable } from '../components/ui';
import { useStyles } from '../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { RADIUS, SPACING } from '../theme';

const TAB_ICONS = { Home: 'home', Devices: 'phone-portrait', Settings: 'settings' };
/** "Einstellungen" still fits a third of a 320 px screen at this scale. */
const MAX_LABEL_SCALE = 1.25;

function BottomTab({ label, icon, tone, isSelected, ...tabProps }) {
  const styles = useStyles(createStyles);
  const selection = useAnimatedNumber(isSelected ? 1 : 0, { isSpring: true });
  const transition = { opacity: selection, transform: [{ scaleX: interpolateRange(selection, 0.5, 1) }] };

  return (
    <Touchable aria-selected={isSelected} style={styles.bottomTab} {...tabProps}>
      <Animated.View style={[styles.marker, transition]} />
      <View style={styles.iconSlot}>
        <Animated.View style={[styles.pill, transition]} />
        <Icon name={icon} size={22} tone={tone} style={styles.icon} />
      </View>
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.bottomLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function SideTab({ label, icon, tone, isSelected, ...tabProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-selected={isSelected} style={[styles.sideTab, isSelected && styles.selectedSideTab]} {...tabProps}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets, isSideBar }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const Tab = isSideBar ? SideTab : BottomTab;

  const tabs = state.routes.map(({ key, name }, routeIndex) => {
    const isSelected = routeIndex === state.index;
    return (
      <Tab
        key={key}
        role="tab"
        label={t(`tabs.${name.toLowerCase()}`)}
        icon={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        tone={isSelected ? 'brand' : 'secondary'}
        isSelected={isSelected}
        onPress={() => navigation.navigate(name)}
      />
    );
  });

  if (isSideBar) {
    return (
      <View role="navigation" style={[styles.sideBar, { paddingTop: insets.top, paddingLeft: insets.left }]}>
        <Wordmark style={styles.wordmark} />
        <View role="tablist" aria-orientation="vertical" style={styles.sideTabs}>
          {tabs}
        </View>
      </View>
    );
  }

  return (
    <View role="navigation" style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.bottomTabs}>
        {tabs}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bottomBar: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.tabBar,
    },
    bottomTabs: { width: '100%', maxWidth: 480, flexDirection: 'row' },
    bottomTab: { flex: 1, alignItems: 'center', gap: 3, borderRadius: RADIUS.tile },
    bottomLabel: { fontSize: 12, lineHeight: 16 },
    marker: { width: 22, height: 3, marginBottom: 3, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
    iconSlot: { width: 58, height: 32, alignItems: 'center', justifyContent: 'center' },
    icon: { position: 'relative' },
    pill: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.tints.brand,
      boxShadow: `0 0 16px -4px ${colors.glow}`,
    },
    sideBar: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.tabBar },
    wordmark: { padding: SPACING.xl, paddingTop: 34 },
    sideTabs: { width: 216, gap: SPACING.xs, paddingHorizontal: SPACING.md },
    sideTab: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.pill,
    },
    selectedSideTab: { backgroundColor: colors.tints.brand },
  });
