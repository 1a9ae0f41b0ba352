import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const showToast = (type, message, { description, onPress } = {}) => {
  showMessage({ type, message, description, onPress });
  AccessibilityInfo.announceForAccessibility(
    description ? `${message}. ${description}` : message,
  );
};

export const showSuccessToast = (message, options) =>
  showToast('success', message, options);

export const showErrorToast = (message, options) =>
  showToast('danger', message, options);

export const showInfoToast = (message, options) =>
  showToast('info', message, options);
