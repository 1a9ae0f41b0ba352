import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LogoMark, WelcomeIllustration } from '../../assets/illustrations';
import {
  Button,
  FocusedStatusBar,
  GradientView,
  IconTile,
  Notice,
  Text,
  useScreenInsets,
} from '../../components/common';
import {
  createThemedStyles,
  spacing,
  useHasLargeText,
  useIsCompactHeight,
} from '../../theme';
import { SignInSheet } from './SignInSheet';

const BENEFIT_ICONS = {
  charity: 'heart',
  card: 'credit-card-check',
  shop: 'storefront',
};
const BUTTON_VARIANTS = { 'sign-up': 'primary', 'sign-in': 'secondary' };

/** Below the status bar. The header has shrunk to this height whenever the screen scrolls. */
const MIN_HEADER_HEIGHT = 200;

const WelcomeHeader = () => {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const styles = useStyles();
  return (
    <GradientView
      ringsCenter={{ bottom: 150, left: '50%' }}
      style={[
        styles.header,
        {
          minHeight: insets.top + MIN_HEADER_HEIGHT,
          paddingTop: insets.top + spacing.sm,
        },
      ]}
    >
      <View style={styles.brand}>
        <LogoMark size={28} />
        <Text variant="title" color="onGradient">
          {t('appName')}
        </Text>
      </View>
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomeIllustration />
        </View>
      </View>
    </GradientView>
  );
};

const Benefit = ({ name, icon, isCompact }) => {
  const { t } = useTranslation('entry');
  const styles = useStyles();
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} size={isCompact ? 36 : 48} />
      <View style={styles.benefitText}>
        <Text variant="bodyStrong">{t(`benefits.${name}.title`)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t(`benefits.${name}.description`)}
        </Text>
      </View>
    </View>
  );
};

/** On a short screen the buttons share a row, which leaves room for every benefit. */
const EntryButtons = ({ isCompact, onOpenPage }) => {
  const { t } = useTranslation('entry');
  const styles = useStyles();
  const isRow = !useHasLargeText() && isCompact;
  return (
    <View style={[styles.buttons, isRow && styles.buttonRow]}>
      {Object.entries(BUTTON_VARIANTS).map(([page, variant]) => (
        <Button
          key={page}
          label={t(page)}
          variant={variant}
          onPress={() => onOpenPage(page)}
          style={isRow && styles.rowButton}
        />
      ))}
    </View>
  );
};

export const WelcomeScreen = () => {
  const { t } = useTranslation('entry');
  const insets = useScreenInsets();
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const [page, setPage] = useState('sign-in');
  const [sheetStatus, setSheetStatus] = useState('closed');
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);

  const openPage = pageName => {
    setPage(pageName);
    setSheetStatus('open');
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnGradient={isHeaderVisible} />
      <ScrollView
        bounces={false}
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsHeaderVisible(nativeEvent.contentOffset.y < MIN_HEADER_HEIGHT)
        }
        contentContainerStyle={styles.scrollContent}
      >
        <WelcomeHeader />
        <View style={styles.introduction}>
          <Text role="heading" variant="headline" style={styles.headline}>
            {t('headline')}
          </Text>
          {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
            <Benefit key={name} name={name} icon={icon} isCompact={isCompact} />
          ))}
        </View>
      </ScrollView>
      <View
        style={[
          styles.actions,
          { paddingBottom: Math.max(insets.bottom + spacing.xxs, spacing.lg) },
        ]}
      >
        {sheetStatus === 'failed' && (
          <Notice tone="danger" message={t('failed')} />
        )}
        <EntryButtons isCompact={isCompact} onOpenPage={openPage} />
      </View>
      <SignInSheet
        isVisible={sheetStatus === 'open'}
        page={page}
        onFailure={() => setSheetStatus('failed')}
        onClose={() => setSheetStatus('closed')}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  header: { flexGrow: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  illustration: { flexGrow: 1 },
  introduction: {
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  headline: { marginBottom: spacing.xxs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1, gap: spacing.xxxs },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
  },
}));
