export { Avatar, CharityAvatar } from './Avatar';
export { Badge, MultiplierBadge, StatusChip } from './Badge';
export { BottomSheet } from './BottomSheet';
export { Button } from './Button';
export { Card } from './Card';
export { Celebration } from './Celebration';
export { Checkbox } from './Checkbox';
export { FilterChip } from './Chip';
export { ConfirmationSheet } from './ConfirmationSheet';
export { DiscardChangesSheet } from './DiscardChangesSheet';
export { EmptyState, ErrorState } from './EmptyState';
export { ButtonField } from './Field';
export { GradientScreen } from './GradientScreen';
export { GradientCard, GradientView } from './GradientView';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { CategoryIcon, IconTile } from './IconTile';
export { Divider, ListGroup, ListGroupRow } from './ListGroup';
export { ListItem } from './ListItem';
export { MetricGroup } from './MetricGroup';
export {
  BackButton,
  LargeTitleHeader,
  NavigationHeader,
} from './NavigationHeader';
export { NextPageFooter } from './NextPageFooter';
export {
  Footnote,
  Notice,
  OfflineFootnote,
  OfflineNotice,
  RetryNotice,
} from './Notice';
export { OfflineBanner } from './OfflineBanner';
export { PickerChip, PickerField } from './Picker';
export { ProgressBar } from './ProgressBar';
export { PromptCard } from './PromptCard';
export { RadioIndicator } from './RadioIndicator';
export { RecyclingList } from './RecyclingList';
export { FocusedStatusBar, Screen, useScreenInsets } from './Screen';
export { ScrollArea } from './ScrollArea';
export { Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonList,
} from './Skeleton';
export { Switch, SwitchIndicator } from './Switch';
export { Text } from './Text';
export { SearchField, TextField } from './TextField';
export { TextLink } from './TextLink';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useKeyboardShowListener } from './useKeyboardShowListener';
