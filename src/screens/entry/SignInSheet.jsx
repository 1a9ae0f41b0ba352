import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HostedPage } from '../../components/app/HostedPage';
import {
  BottomSheet,
  Divider,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../components/common';
import { usePlatform } from '../../context/PlatformContext';
import { useSignIn } from '../../hooks/useSignIn';
import { spacing } from '../../theme';

const AddressBar = ({ onCancel, onReload }) => {
  const { t } = useTranslation('entry');
  const { hostname, protocol } = new URL(usePlatform().apiUrl);
  return (
    <View style={styles.addressBar}>
      <Touchable onPress={onCancel} style={styles.cancel}>
        <Text variant="bodyStrong" color="textLink">
          {t('common:cancel')}
        </Text>
      </Touchable>
      <View style={styles.address}>
        {protocol === 'https:' && (
          <Icon name="lock" size={14} color="onSurfaceVariant" />
        )}
        <Text
          variant="captionStrong"
          color="onSurfaceVariant"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.hostname}
        >
          {hostname}
        </Text>
      </View>
      <IconButton
        icon="refresh"
        label={t('reload')}
        variant="plain"
        onPress={onReload}
      />
    </View>
  );
};

const SignInAttempt = ({ webViewRef, page, onFailure }) => {
  const { t } = useTranslation('entry');
  const { pagePath, handleNavigation } = useSignIn({ page, onFailure });
  return (
    <HostedPage
      webViewRef={webViewRef}
      path={pagePath}
      title={t(page)}
      onNavigate={handleNavigation}
      onError={onFailure}
    />
  );
};

/** `page` is 'sign-in' or 'sign-up'. */
export const SignInSheet = ({ isVisible, page, onFailure, onClose }) => {
  const { t } = useTranslation('entry');
  const [reloadCount, setReloadCount] = useState(0);
  const webViewRef = useRef(null);

  const goBack = () =>
    webViewRef.current?.canGoBack ? webViewRef.current.goBack() : onClose();

  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      label={t(page)}
      onBack={goBack}
      onClose={onClose}
    >
      <AddressBar
        onCancel={onClose}
        onReload={() => setReloadCount(reloadCount + 1)}
      />
      <Divider />
      {isVisible && (
        <SignInAttempt
          key={reloadCount}
          webViewRef={webViewRef}
          page={page}
          onFailure={onFailure}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  addressBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.lg,
  },
  cancel: { justifyContent: 'center' },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingRight: spacing.md,
  },
  hostname: { flexShrink: 1 },
});
